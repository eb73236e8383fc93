import type { Settings } from '../../settings';

/** Which entries of `X-Forwarded-For` to believe: those that the operator's own proxies added. */
export const trustedHops =
  ({ TRUSTED_PROXIES }: Settings) =>
  (_address: string, hop: number): boolean =>
    hop < TRUSTED_PROXIES;
