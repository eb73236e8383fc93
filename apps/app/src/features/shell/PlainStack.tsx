import { Stack } from 'expo-router';
import { useTheme } from '@/ui/theme';

/** A stack of screens that draw their own headers. */
export function PlainStack() {
  const { ground } = useTheme();

  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />;
}
