import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from './theme';

export function LoadingState({ label = 'Loading' }: { label?: string }) {
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      color={colors.muted}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { paddingVertical: 40 } });
