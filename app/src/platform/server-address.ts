import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

/** In development, the server is looked for on the computer that serves the bundle. */
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

/** The server's origin, without a trailing slash. */
export const SERVER_ADDRESS: string = new URL(
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:${DEFAULT_PORT}`,
).origin;
