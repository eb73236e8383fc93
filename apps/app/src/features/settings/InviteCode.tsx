import { useMutation, useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useConnection } from '@/data/account';
import { messageOf } from '@/data/messageOf';
import { teamKey } from '@/data/refreshing';
import { useTeam } from '@/data/team';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { FieldError } from '@/ui/FieldError';
import { LoadingState } from '@/ui/LoadingState';
import { Row } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

const INVITE_CODE = 'query ($teamId: ID!) { team(teamId: $teamId) { inviteCode } }';

export function InviteCode() {
  const { account, client } = useConnection();
  const { sync, team } = useTeam();
  const [isAsking, setAsking] = useState(false);

  const {
    data: code,
    error,
    refetch,
  } = useQuery({
    queryKey: teamKey(sync, 'inviteCode'),
    // Removing a member replaces the code.
    meta: { dependsOn: ['member'] },
    queryFn: async () =>
      (await sync.read<{ team: { inviteCode: string | null } }>(INVITE_CODE)).team.inviteCode,
  });

  const replacement = useMutation({
    mutationFn: () => client.api.mutate('replaceInviteCode', { teamId: team.id }).then(() => refetch()),
    onSuccess: () => setAsking(false),
  });

  async function copy(text: string) {
    showToast({
      text: (await setStringAsync(text)) ? 'Invite code copied' : "Couldn't copy. Select the code instead",
    });
  }

  return (
    <>
      <SectionHeader title="Invite code" />
      <Card inset>
        {!code && (error ? <FieldError message={messageOf(error)} /> : <LoadingState />)}
        {!!code && (
          <>
            <Text testID="invite code" variant="title" selectable style={styles.code}>
              {code}
            </Text>
            <Text
              variant="small"
              tone="muted"
            >{`Anyone who signs up at ${account.serverUrl} and enters this code joins ${team.name}.`}</Text>
            <Row wrap>
              <Button label="Copy code" icon="copy" variant="primary" onPress={() => copy(code)} />
              <Button label="New code" icon="refresh" onPress={() => setAsking(true)} />
            </Row>
          </>
        )}
      </Card>

      <ConfirmDialog
        open={isAsking}
        title="Replace the invite code?"
        message="The old code stops working. People who have joined stay in the team."
        confirmLabel="Replace"
        busy={replacement.isPending}
        error={replacement.error ? messageOf(replacement.error) : undefined}
        onConfirm={replacement.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 5 } });
