import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import type { Tone } from './theme';

/** Stats in a row share its width. */
export function Stat({ value, label, tone }: { value: string | number; label: string; tone?: Tone }) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.stat}>
      <Text variant="title" tone={tone}>
        {value}
      </Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, minWidth: 48, paddingRight: 6 } });
