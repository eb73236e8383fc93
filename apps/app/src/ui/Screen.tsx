import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DocumentTitle } from '@/platform/DocumentTitle';
import { KeyboardAvoider } from '@/platform/KeyboardAvoider';
import { useTheme } from './theme';

type ScreenProps = {
  /** The title of the browser's tab. */
  title: string;
  /** For content that is not a list of its own. */
  scroll?: boolean;
  /** The tab bar below keeps clear of the home bar, so the screen need not. */
  aboveTabBar?: boolean;
  children: ReactNode;
};

export function Screen({ title, scroll, aboveTabBar, children }: ScreenProps) {
  const { ground, isWide } = useTheme();
  const insets = useSafeAreaInsets();

  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar && !isWide ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: ground }]}>
      <DocumentTitle title={title} />
      <KeyboardAvoider style={styles.fill}>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, scrolled: { flexGrow: 1, paddingBottom: 32 } });
