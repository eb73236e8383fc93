import { useSyncExternalStore } from 'react';
import { View, type ViewProps } from 'react-native';

/** Safari ignores `interactive-widget` and lays its keyboard over the page. */
export function KeyboardAvoider({ style, ...props }: ViewProps) {
  const paddingBottom = useSyncExternalStore(subscribe, coveredHeight);

  return <View style={[style, { paddingBottom }]} {...props} />;
}

function subscribe(listener: () => void) {
  window.visualViewport?.addEventListener('resize', listener);
  window.visualViewport?.addEventListener('scroll', listener);

  return () => {
    window.visualViewport?.removeEventListener('resize', listener);
    window.visualViewport?.removeEventListener('scroll', listener);
  };
}

function coveredHeight(): number {
  const viewport = window.visualViewport;
  // A pinch zoom shrinks the visual viewport as well.
  if (viewport?.scale !== 1) return 0;

  return Math.max(0, Math.round(document.body.clientHeight - viewport.height - viewport.offsetTop));
}
