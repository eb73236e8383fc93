import type { IconName } from '@/ui/Icon';
import type { Section } from './paths';

export const tabs: { section: Section; label: string; icon: IconName }[] = [
  { section: 'today', label: 'Today', icon: 'sun' },
  { section: 'list', label: 'My List', icon: 'list' },
  { section: 'team', label: 'Team', icon: 'users' },
  { section: 'goals', label: 'Goals', icon: 'target' },
];
