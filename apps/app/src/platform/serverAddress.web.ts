export const canChooseServer: boolean = false;

export const defaultServerUrl = (): string => process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;
