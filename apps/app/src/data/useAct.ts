import type { CommandInput, CommandName } from '@teamgoals/domain';
import { isFinal } from '@teamgoals/sync';
import { useCallback } from 'react';
import { showToast } from '@/ui/Toast';
import { messageOf } from './messageOf';
import { useTeam } from './team';

export type Act = <Name extends CommandName>(name: Name, input: CommandInput<Name>) => Promise<boolean>;

/** Runs a command from a control that has no place for an error, and says whether it was accepted. */
export function useAct(): Act {
  const { sync } = useTeam();

  return useCallback<Act>(
    async function act(name, input) {
      try {
        await sync.dispatch(name, input);
        return true;
      } catch (error) {
        const action = isFinal(error) ? undefined : { label: 'Try again', onPress: () => act(name, input) };
        showToast({ text: messageOf(error), action });
        return false;
      }
    },
    [sync],
  );
}
