import { Text } from './Text';
import { useTheme } from './theme';

/** A quiet line between the rows of a list. */
export function Note({ text }: { text: string }) {
  const { textGutter } = useTheme();

  return (
    <Text variant="small" tone="muted" style={{ paddingHorizontal: textGutter, paddingVertical: 8 }}>
      {text}
    </Text>
  );
}
