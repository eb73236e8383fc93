import { router } from 'expo-router';
import { useTeam } from '@/data/team';
import type { Action } from '@/ui/action';
import { pathTo, type Section } from './paths';

export function useNavigate() {
  const teamId = useTeam().team.id;

  return {
    open: (section: Parameters<typeof pathTo>[1], id?: string) => router.push(pathTo(teamId, section, id)),

    /** Goes back, or to `section` where the screen was opened by its address. */
    backTo: (label: string, section: Section): Action => ({
      label,
      onPress: () => (router.canGoBack() ? router.back() : router.replace(pathTo(teamId, section))),
    }),

    /** Goes to the list that a screen belongs to, wherever the user came from. */
    upTo: (label: string, section: Section): Action => ({
      label,
      onPress: () => router.dismissTo(pathTo(teamId, section)),
    }),
  };
}
