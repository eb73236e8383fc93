import { Avatar } from '@/ui/Avatar';
import { usePerson } from './useMembers';

export function PersonAvatar({ userId, size }: { userId: string; size?: number }) {
  return <Avatar id={userId} name={usePerson(userId).name} size={size} />;
}
