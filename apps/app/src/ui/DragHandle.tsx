import { keyHandlerProps } from '@/platform/keyboardKeys';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { makeStyles, radius } from './theme';

type DragHandleProps = TouchableProps & { label: string; onStep: (step: -1 | 1) => void };

const screenReaderActions = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function DragHandle({ label, onStep, ...props }: DragHandleProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`Reorder ${label}`}
      aria-keyshortcuts="ArrowUp ArrowDown"
      accessibilityActions={screenReaderActions}
      onAccessibilityAction={({ nativeEvent }) => onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      {...keyHandlerProps({ ArrowUp: () => onStep(-1), ArrowDown: () => onStep(1) })}
      feedback="fade"
      style={styles.handle}
      {...props}
    >
      <Icon name="grip" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ target }) => ({
  // It ends a row, and reaches into the row's padding.
  handle: {
    width: target,
    height: target,
    marginLeft: -6,
    marginRight: -13,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    outlineOffset: -2,
    touchAction: 'none',
  },
}));
