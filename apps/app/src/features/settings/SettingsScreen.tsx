import { useQuery } from '@tanstack/react-query';
import { isOwner } from '@teamgoals/domain';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useConnection } from '@/data/account';
import { useTeam } from '@/data/team';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { weekdayNames } from '@/ui/dayLabels';
import { page } from '@/ui/ElementList';
import { Property } from '@/ui/Property';
import { flex, Row } from '@/ui/Row';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { useIsWide } from '@/ui/theme';
import { SignOutButton } from '../accounts/SignOutButton';
import { TeamScreen } from '../shell/TeamScreen';
import { useNavigate } from '../shell/useNavigate';
import { roleLabels } from '../teams/useMembers';
import { InviteCode } from './InviteCode';

export function SettingsScreen() {
  const { api } = useConnection().client;
  const { team, me } = useTeam();
  const { backTo } = useNavigate();
  const isWide = useIsWide();

  const { data: email } = useQuery({
    queryKey: ['email'],
    queryFn: async () => (await api.request<{ me: { email: string } }>('{ me { email } }')).me.email,
  });

  return (
    <TeamScreen title="Settings">
      <ScrollView contentContainerStyle={page.content}>
        <ScreenHeader title="Settings" back={isWide ? undefined : backTo('Back', 'today')} />

        {isOwner(me) && <InviteCode />}

        <SectionHeader title="Team" />
        <Card inset>
          <View>
            <Property label="Name" value={team.name} />
            <Property label="Your role" value={roleLabels[me.role]} />
            <Property label="Time zone" value={team.timezone} />
            <Property label="Week starts" value={weekdayNames[team.weekStartDay] ?? ''} />
          </View>
          <Row>
            <Button label="Switch team" icon="users" onPress={() => router.push('/teams')} />
          </Row>
        </Card>

        <SectionHeader title="Account" />
        <Card inset>
          <Row gap={12}>
            <Avatar id={me.id} name={me.displayName} size={44} decorative />
            <View style={flex.fill}>
              <Text weight="semibold">{me.displayName}</Text>
              <Text variant="small" tone="muted">
                {email}
              </Text>
            </View>
          </Row>
          <Row>
            <SignOutButton />
          </Row>
        </Card>
      </ScrollView>
    </TeamScreen>
  );
}
