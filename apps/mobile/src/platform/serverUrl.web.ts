/** The server serves the web app itself, except while developing, when Metro does. */
export const serverUrl: string = (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;
