import type { Parked, TeamSync } from '@teamgoals/sync';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Dialog } from '@/ui/Dialog';
import { plural } from '@/ui/plural';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { describeEntry } from './describeEntry';

type ParkedDialogProps = { sync: TeamSync; parked: Parked[]; onClose: () => void };

export function ParkedDialog({ sync, parked, onClose }: ParkedDialogProps) {
  return (
    <Dialog open title="Changes that weren't saved" onClose={onClose}>
      {parked.map((each) => (
        <ParkedCard key={each.entry.id} sync={sync} parked={each} />
      ))}
    </Dialog>
  );
}

function ParkedCard({ sync, parked }: { sync: TeamSync; parked: Parked }) {
  const [isCopied, setCopied] = useState(false);
  const [isDiscarding, setDiscarding] = useState(false);
  const { entry, dependents } = parked;
  const text = [entry, ...dependents]
    .map((each) => describeEntry(each, sync).text)
    .filter(Boolean)
    .join('\n');

  return (
    <Card>
      <Text weight="semibold">{describeEntry(entry, sync).label}</Text>
      <Text variant="small" tone="bad">
        {entry.refusal?.message}
      </Text>
      {!!text && <Text selectable>{text}</Text>}
      {dependents.length > 0 && (
        <Text variant="small" tone="muted">{`With ${plural(dependents.length, 'later change')} to it.`}</Text>
      )}

      <Row wrap>
        <Button label="Retry" onPress={() => sync.retry(parked)} />
        {!!text && (
          <Button
            label={isCopied ? 'Copied' : 'Copy text'}
            onPress={() => setStringAsync(text).then(setCopied)}
          />
        )}
        <Button
          label="Discard"
          variant="danger"
          onPress={() => (text ? setDiscarding(true) : sync.discard(parked))}
        />
      </Row>

      <ConfirmDialog
        open={isDiscarding}
        title="Discard this change?"
        message="Its text is not kept anywhere else."
        confirmLabel="Discard"
        onConfirm={() => sync.discard(parked)}
        onClose={() => setDiscarding(false)}
      />
    </Card>
  );
}
