import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { makeStyles, radius } from '@/ui/theme';

type AccountPageProps = { title: string; intro: string; children: ReactNode };

/** The narrow page of the screens that stand before any team. */
export function AccountPage({ title, intro, children }: AccountPageProps) {
  const styles = useStyles();

  return (
    <Screen title={title} scroll>
      <View role="main" style={styles.page}>
        <Row gap={10} style={styles.brand}>
          <Image source={require('../../../public/apple-touch-icon.png')} aria-hidden style={styles.logo} />
          <Text weight="bold">Team Goals</Text>
        </Row>
        <View style={styles.titles}>
          <Text role="heading" aria-level={1} variant="title">
            {title}
          </Text>
          <Text tone="muted">{intro}</Text>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ isWide }) => ({
  page: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    gap: 14,
    paddingHorizontal: 20,
    paddingTop: isWide ? 72 : 28,
  },
  brand: { marginBottom: 14 },
  logo: { width: 32, height: 32, borderRadius: radius.control },
  titles: { gap: 4, marginBottom: 6 },
}));
