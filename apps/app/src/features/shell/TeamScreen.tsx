import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/ui/Screen';

/** A screen inside the team's frame. On a wide window its content keeps a width that can be read. */
export function TeamScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen title={title} aboveTabBar>
      <View style={styles.column}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, width: '100%', maxWidth: 860, alignSelf: 'center' } });
