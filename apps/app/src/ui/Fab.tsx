import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { makeStyles } from './theme';

const SIZE = 56;
const MARGIN = 18;

/** The room that a list leaves at its end, so that its last row can scroll clear of the button. */
export const FAB_CLEARANCE = SIZE + 2 * MARGIN;

export function Fab({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} feedback="fade" onPress={onPress} style={styles.fab}>
      <Icon name="plus" tone="onAccent" size={24} strokeWidth={2} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fab: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
