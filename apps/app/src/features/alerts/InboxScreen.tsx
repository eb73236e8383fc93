import type { AlertKind } from '@teamgoals/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { messageOf } from '@/data/messageOf';
import { useTeam } from '@/data/team';
import { Avatar } from '@/ui/Avatar';
import { ElementList, placeIn } from '@/ui/ElementList';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { flex } from '@/ui/Row';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { makeStyles, radius, useIsWide } from '@/ui/theme';
import { useMomentLabel } from '../calendar/useMomentLabel';
import { ItemsScreen } from '../items/ItemsScreen';
import { useItemHost } from '../items/itemHost';
import { weekLabel } from '../reports/reportLabels';
import { ListEnd } from '../shell/ListEnd';
import { pathTo } from '../shell/paths';
import { useNavigate } from '../shell/useNavigate';
import { useTeams } from '../teams/useTeams';
import { type InboxAlert, useAlerts, useMarkRead, useUnreadCount } from './useAlerts';

export function InboxScreen() {
  const { backTo } = useNavigate();
  const isWide = useIsWide();
  const { nodes: alerts, paging } = useAlerts();
  const { nodes: teams } = useTeams();
  const unreadCount = useUnreadCount();

  const teamNames = new Map(teams.length > 1 ? teams.map(({ id, name }) => [id, name]) : []);

  return (
    <ItemsScreen title="Inbox">
      <ElementList
        header={
          <ScreenHeader
            title="Inbox"
            subtitle={unreadCount > 0 ? `${unreadCount} unread` : 'Nothing unread'}
            back={isWide ? undefined : backTo('Back', 'today')}
          />
        }
        elements={alerts.map((alert, index) => (
          <AlertRow
            key={alert.id}
            alert={alert}
            teamName={teamNames.get(alert.teamId)}
            {...placeIn(alerts, index)}
          />
        ))}
        onEndReached={paging.loadMore}
        footer={
          <ListEnd
            paging={paging}
            isEmpty={alerts.length === 0}
            empty={
              <EmptyState
                icon="bell"
                text="You will hear here when someone hands you an item, finishes one of yours, or a report is ready."
              />
            }
          />
        }
      />
    </ItemsScreen>
  );
}

const happenings: Record<AlertKind, (actor: string | null) => string> = {
  delegated: (actor) => `${actor} gave this to you`,
  done: (actor) => `${actor} completed this`,
  added: (actor) => `${actor} added to this`,
  report: (actor) => (actor ? `${actor} asked for the week so far` : 'The weekly report is ready'),
};

type AlertRowProps = { alert: InboxAlert; teamName: string | undefined; first: boolean; last: boolean };

function AlertRow({ alert, teamName, ...place }: AlertRowProps) {
  const styles = useStyles();
  const { team, today } = useTeam();
  const host = useItemHost();
  const labelOf = useMomentLabel();
  const markRead = useMarkRead();
  const isReport = alert.refType === 'report';

  function open() {
    markRead(alert).catch((error) => showToast({ text: messageOf(error) }));

    if (!isReport && alert.teamId === team.id) host.open(alert.refId);
    else router.push(pathTo(alert.teamId, isReport ? 'reports' : 'items', alert.refId));
  }

  return (
    <ListRow
      {...place}
      selected={!isReport && alert.refId === host.selectedId}
      onPress={open}
      leading={
        isReport || !alert.actorId ? (
          <View style={styles.reportMark}>
            <Icon name="file-text" size={16} tone="accent" />
          </View>
        ) : (
          <Avatar id={alert.actorId} name={alert.actorName ?? ''} size={30} decorative />
        )
      }
      trailing={
        alert.read ? (
          <View style={styles.dot} />
        ) : (
          <View accessible role="img" aria-label="Unread" style={[styles.dot, styles.unread]} />
        )
      }
    >
      <View style={[flex.shrink, styles.lines]}>
        <Text weight={alert.read ? 'regular' : 'semibold'} numberOfLines={2}>
          {isReport ? `Report for ${weekLabel(alert.subject, today)}` : alert.subject}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {[happenings[alert.kind]?.(alert.actorName), teamName, labelOf(alert.createdAt)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </ListRow>
  );
}

const useStyles = makeStyles(({ colors, isWide }) => ({
  lines: { paddingVertical: isWide ? 3 : 0 },
  reportMark: { padding: 7, borderRadius: radius.round, backgroundColor: colors.accentSoft },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  unread: { backgroundColor: colors.accent },
}));
