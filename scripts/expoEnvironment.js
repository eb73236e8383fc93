/** Keeps Expo's commands from asking Expo's servers anything, or telling them. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
