import { useState } from 'react';
import { useRows, useTeam } from '@/data/team';
import { Avatar } from '@/ui/Avatar';
import { OptionPicker } from '@/ui/OptionPicker';
import { Property } from '@/ui/Property';
import { useMembers, usePerson } from './useMembers';

type PersonPropertyProps = { label: string; userId: string; onPick?: ((userId: string) => void) | undefined };

export function PersonProperty({ label, userId, onPick }: PersonPropertyProps) {
  const { name } = usePerson(userId);
  const [isPicking, setPicking] = useState(false);

  return (
    <>
      <Property
        label={label}
        value={name}
        leading={<Avatar id={userId} name={name} size={24} decorative />}
        onPress={onPick && (() => setPicking(true))}
      />
      {isPicking && onPick && (
        <PersonPicker label={label} userId={userId} onPick={onPick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

function PersonPicker({
  label,
  userId,
  onPick,
  onClose,
}: PersonPropertyProps & { onPick: (userId: string) => void; onClose: () => void }) {
  const { me } = useTeam();
  const { paging } = useMembers();

  const options = [...useRows('member')]
    .sort(
      (a, b) => Number(b.id === me.id) - Number(a.id === me.id) || a.displayName.localeCompare(b.displayName),
    )
    .map(({ id, displayName }) => ({
      value: id,
      label: id === me.id ? `${displayName} (you)` : displayName,
      leading: <Avatar id={id} name={displayName} decorative />,
    }));

  return (
    <OptionPicker
      open
      title={label}
      options={options}
      value={userId}
      onPick={onPick}
      onClose={onClose}
      onEndReached={paging.loadMore}
    />
  );
}
