import { type CSSProperties, type MouseEvent, type PointerEvent, useRef, useState } from 'react';
import { motionDuration } from './motion';
import { SWIPE_PANEL_WIDTH, SwipeActionPanel, type SwipeRowProps } from './SwipeActionPanel';

const START_DISTANCE = 10;
const FIRE_DISTANCE = SWIPE_PANEL_WIDTH / 2;

export function SwipeRow({ left, right, children }: SwipeRowProps) {
  const origin = useRef<{ x: number; y: number }>(null);
  const hasSwiped = useRef(false);
  const [offset, setOffset] = useState<number>();
  const [hasPanels, setHasPanels] = useState(false);

  const offsetAt = (distance: number) =>
    Math.min(right ? SWIPE_PANEL_WIDTH : 0, Math.max(left ? -SWIPE_PANEL_WIDTH : 0, distance));

  function begin(event: PointerEvent) {
    // Events also bubble here from a dialog that the row opened.
    const isOnRow = event.target instanceof Node && event.currentTarget.contains(event.target);
    if (!event.isPrimary) return;

    hasSwiped.current = false;
    origin.current =
      isOnRow && event.button === 0 && (left || right) ? { x: event.clientX, y: event.clientY } : null;
  }

  function follow(event: PointerEvent) {
    if (!origin.current || !event.isPrimary) return;
    if (event.buttons === 0) return close();

    const distance = event.clientX - origin.current.x;
    const isSideways =
      Math.abs(distance) > Math.max(START_DISTANCE, Math.abs(event.clientY - origin.current.y));
    if (!hasSwiped.current && !isSideways) return;

    hasSwiped.current = true;
    event.currentTarget.setPointerCapture(event.pointerId);
    setHasPanels(true);
    setOffset(offsetAt(distance));
  }

  function release(event: PointerEvent) {
    if (!origin.current || !event.isPrimary) return;

    const distance = hasSwiped.current ? event.clientX - origin.current.x : 0;
    close();

    if (distance <= -FIRE_DISTANCE) left?.onSwipe();
    if (distance >= FIRE_DISTANCE) right?.onSwipe();
  }

  function close() {
    origin.current = null;
    setOffset(undefined);
  }

  // A mouse ends its swipe with a click. A click made with the keyboard has no `detail`.
  function swallowClickAfterSwipe(event: MouseEvent) {
    if (hasSwiped.current && event.detail > 0) event.stopPropagation();
  }

  const slide: CSSProperties =
    offset === undefined
      ? { transition: `transform ${motionDuration()}ms ease-out` }
      : { transform: `translateX(${offset}px)` };

  return (
    <div
      onPointerDown={begin}
      onPointerMove={follow}
      onPointerUp={release}
      onPointerCancel={close}
      onClickCapture={swallowClickAfterSwipe}
      style={frame}
    >
      <div style={{ position: 'relative', ...slide }}>
        {children}
        {hasPanels && left && (
          <div style={{ ...panel, left: '100%' }}>
            <SwipeActionPanel action={left} />
          </div>
        )}
        {hasPanels && right && (
          <div style={{ ...panel, right: '100%' }}>
            <SwipeActionPanel action={right} />
          </div>
        )}
      </div>
    </div>
  );
}

const frame: CSSProperties = {
  overflow: 'clip',
  touchAction: 'pan-y pinch-zoom',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};
const panel: CSSProperties = { position: 'absolute', top: 0, bottom: 0, display: 'flex' };
