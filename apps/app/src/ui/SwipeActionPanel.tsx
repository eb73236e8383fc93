import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';

export const SWIPE_PANEL_WIDTH = 88;

export type SwipeAction = { icon: IconName; label: string; onSwipe: () => void };

/** Named for the way the finger moves. */
export type SwipeActions = { left?: SwipeAction; right?: SwipeAction };

export type SwipeRowProps = SwipeActions & { children: ReactNode };

/** What a swipe uncovers. It is hidden from screen readers, because each swipe also has a visible control. */
export function SwipeActionPanel({ action }: { action: SwipeAction }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.panel}>
      <Icon name={action.icon} size={18} tone="onAccent" />
      <Text variant="small" weight="semibold" tone="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {action.label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, isWide }) => ({
  panel: {
    width: SWIPE_PANEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: isWide ? 0 : 3,
    backgroundColor: colors.accent,
  },
}));
