import type { TeamSync } from '@teamgoals/sync';
import { useState } from 'react';
import { useIsOnline } from '@/data/account';
import { useSyncValue } from '@/data/team';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { plural } from '@/ui/plural';
import { flex, Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { ParkedDialog } from './ParkedDialog';

/** Says when the server is out of reach, when edits wait, and when one was refused. Otherwise it is not there. */
export function SyncStrip({ sync }: { sync: TeamSync }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const parked = useSyncValue(sync, () => sync.state.outbox.parked);
  const waitingCount = useSyncValue(sync, () => (sync.isDelayed ? sync.state.outbox.waiting.length : 0));
  const [isReviewing, setReviewing] = useState(false);

  const status = [
    !isOnline && 'Offline',
    waitingCount > 0 && `${plural(waitingCount, 'change')} waiting to sync`,
  ].filter(Boolean);
  if (isReviewing && parked.length === 0) setReviewing(false);

  return (
    <>
      {parked.length > 0 && (
        <Row role="alert" style={[styles.strip, styles.refused]}>
          <Icon name="alert" size={16} tone="bad" />
          <Text variant="small" weight="medium" style={flex.fill}>
            {`${plural(parked.length, 'change')} couldn't be saved`}
          </Text>
          <Button label="Review" variant="ghost" onPress={() => setReviewing(true)} />
        </Row>
      )}
      {status.length > 0 && (
        <Row role="status" style={styles.strip}>
          <Icon name={isOnline ? 'cloud-upload' : 'cloud-off'} size={16} tone="muted" />
          <Text variant="small" tone="muted" weight="medium" style={flex.fill}>
            {status.join(' · ')}
          </Text>
        </Row>
      )}
      {isReviewing && <ParkedDialog sync={sync} parked={parked} onClose={() => setReviewing(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, textGutter }) => ({
  strip: { minHeight: 30, paddingHorizontal: textGutter, backgroundColor: colors.mutedSoft },
  refused: { paddingRight: textGutter - 10, backgroundColor: colors.badSoft },
}));
