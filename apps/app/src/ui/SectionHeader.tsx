import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, type TextTone, useIsWide } from './theme';

type SectionHeaderProps = { title: string; tone?: TextTone; leading?: ReactNode; trailing?: ReactNode };

export function SectionHeader({ title, tone, leading, trailing }: SectionHeaderProps) {
  const styles = useStyles();
  const isWide = useIsWide();

  return (
    <View style={styles.header}>
      {leading}
      <Text
        role="heading"
        aria-level={2}
        variant={isWide ? 'body' : 'small'}
        tone={tone ?? (isWide ? 'text' : 'muted')}
        weight="semibold"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ textGutter }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: textGutter,
    paddingTop: 16,
    paddingBottom: 8,
  },
  title: { flex: 1 },
}));
