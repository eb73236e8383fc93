import type { CommandInput, CommandName } from '@teamgoals/domain';
import { isFinal } from '@teamgoals/sync';
import { useCallback } from 'react';
import { offerText } from '@/ui/offerText';
import { showToast } from '@/ui/Toast';
import { messageOf } from './messageOf';
import { useTeam } from './team';
import { typedTextOf } from './typedText';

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
        if (isFinal(error)) offerText(error.message, typedTextOf(input));
        else
          showToast({
            text: messageOf(error),
            action: { label: 'Try again', onPress: () => act(name, input) },
          });

        return false;
      }
    },
    [sync],
  );
}
