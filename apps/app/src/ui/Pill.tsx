import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, type Tone, useTheme } from './theme';

export function Pill({ label, tone = 'muted' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text variant="small" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: radius.round },
});
