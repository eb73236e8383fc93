import type { TokenVault } from '@teamgoals/sync';

export const tokenVault: TokenVault = 'cookie';
