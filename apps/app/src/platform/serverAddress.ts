/** One phone app serves every team's own server, so its address is asked for at sign-in. */
export const canChooseServer: boolean = true;

export const defaultServerUrl = (): string => process.env.EXPO_PUBLIC_SERVER_URL ?? '';
