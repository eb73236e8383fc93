import type { Activity } from '@teamgoals/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { teamKey } from '@/data/refreshing';
import { useRow, useTeam } from '@/data/team';
import { PAGE_INFO, type Page, usePages } from '@/data/usePages';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { shortDayLabel } from '@/ui/dayLabels';
import { flex, Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useMomentLabel } from '../calendar/useMomentLabel';
import { usePerson } from '../teams/useMembers';

const ACTIVITY = `query ($teamId: ID!, $itemId: ID!, $after: String) {
  page: itemActivity(teamId: $teamId, itemId: $itemId, after: $after) { nodes { id actorId kind from to createdAt } ${PAGE_INFO} }
}`;

/** The lines of an item's history, latest first. */
export function useHistory(itemId: string) {
  const { sync } = useTeam();
  const { nodes, paging } = usePages({
    queryKey: teamKey(sync, 'history', itemId),
    dependsOn: ['item'],
    read: async (after) => (await sync.read<{ page: Page<Activity> }>(ACTIVITY, { itemId, after })).page,
  });

  return {
    elements: nodes.map((activity) => <HistoryLine key={activity.id} activity={activity} />),
    loadMore: paging.loadMore,
  };
}

function HistoryLine({ activity }: { activity: Activity }) {
  const { textGutter } = useTheme();
  const { today } = useTeam();
  const labelOf = useMomentLabel();
  const { kind, from, to } = activity;
  const actor = usePerson(activity.actorId);
  const assignee = usePerson(kind === 'delegated' ? to : null);
  const goal = useRow('goal', kind === 'moved' ? to : null);

  const deeds: Record<Activity['kind'], () => string> = {
    created: () => 'created this',
    started: () => 'started this',
    completed: () => 'completed this',
    reopened: () => (from === 'done' ? 'reopened this' : 'stopped this'),
    delegated: () => `delegated this to ${assignee.name}`,
    retitled: () => `renamed this from "${from}"`,
    redated: () => (to ? `made this due ${shortDayLabel(to, today)}` : 'removed the due date'),
    moved: () => `moved this to ${to ? (goal?.title ?? 'a goal that was deleted') : 'Unaligned'}`,
    noted: () => (from ? 'changed the notes' : 'added notes'),
  };

  return (
    <Row style={{ paddingHorizontal: textGutter, paddingVertical: 4 }}>
      <Text variant="small" tone="muted" style={flex.fill}>
        {`${actor.name} ${deeds[kind]?.() ?? 'changed this'} · ${labelOf(activity.createdAt)}`}
      </Text>
      {kind === 'noted' && !!from && <EarlierNotes text={from} />}
    </Row>
  );
}

function EarlierNotes({ text }: { text: string }) {
  const [isOpen, setOpen] = useState(false);

  return (
    <View>
      <Button label="Earlier text" variant="ghost" onPress={() => setOpen(true)} />
      <Dialog open={isOpen} title="The notes before this change" onClose={() => setOpen(false)}>
        <Text selectable>{text}</Text>
      </Dialog>
    </View>
  );
}
