import { StyleSheet, View, type ViewProps } from 'react-native';

type RowProps = ViewProps & { gap?: number; wrap?: boolean; spread?: boolean };

/** Things side by side, centred on one line. */
export function Row({ gap = 8, wrap, spread, style, ...props }: RowProps) {
  return (
    <View style={[styles.row, { gap }, wrap && styles.wrap, spread && styles.spread, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

/** For text in a row: `shrink` gives way to its neighbours, and `fill` also pushes them to the end. */
export const flex = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0 },
  fill: { flex: 1, minWidth: 0 },
  fixed: { flexShrink: 0 },
});
