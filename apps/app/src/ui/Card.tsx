import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';
import { makeStyles, radius } from './theme';

type CardProps = Pick<ViewProps, 'style' | 'children' | 'role' | 'aria-label' | 'testID'> & {
  /** Keeps the gutter from the screen's edges. */
  inset?: boolean;
  onPress?: () => void;
};

export function Card({ inset, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, inset && styles.inset, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  card: {
    gap: 10,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  inset: { marginHorizontal: gutter },
}));
