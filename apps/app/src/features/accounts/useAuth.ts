import { Refusal } from '@teamgoals/domain';
import type { Auth, SignInOptions } from '@teamgoals/sync';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAccountStore } from '@/data/account';
import { authFor } from '@/data/connection';

/** Gives the `/auth` routes of the server that is chosen at the time of the call. */
export function useAuth(): () => Auth {
  const store = useAccountStore();

  return () => {
    if (!store.serverUrl) throw new Refusal('BAD_INPUT', "Choose your team's server first");

    return authFor(store.serverUrl);
  };
}

/** Nothing here is needed to sign in, so a failure leaves it unknown. */
export function useSignInOptions(serverUrl: string): SignInOptions | undefined {
  const [options, setOptions] = useState<SignInOptions>();

  useEffect(() => {
    if (serverUrl)
      authFor(serverUrl)
        .options()
        .then(setOptions, () => setOptions(undefined));
  }, [serverUrl]);

  return options;
}

export const goToCode = (email: string, { challengeId }: { challengeId: string }): void =>
  router.push({ pathname: '/confirm', params: { challengeId, email } });
