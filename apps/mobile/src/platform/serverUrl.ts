/** With no trailing slash. A build without it fails (build/serverAddress.js). */
export const serverUrl: string = String(process.env.EXPO_PUBLIC_SERVER_URL).replace(/\/+$/, "");
