import { StyleSheet, View } from 'react-native';
import { goalColor, useTheme } from './theme';

/** The marker of the goal with this id. */
export function ColorDot({ id }: { id: string }) {
  const theme = useTheme();

  return <View style={[styles.dot, { backgroundColor: goalColor(theme, id) }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 3 } });
