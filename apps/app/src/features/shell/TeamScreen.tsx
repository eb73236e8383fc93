import type { ReactNode } from 'react';
import { Screen } from '@/ui/Screen';

/** A screen inside the team's frame. */
export function TeamScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen title={title} aboveTabBar>
      {children}
    </Screen>
  );
}
