const configured = process.env.EXPO_PUBLIC_SERVER_URL;
if (!configured) throw new Error("Set EXPO_PUBLIC_SERVER_URL to the server's address when building the app");

/** With no trailing slash. */
export const serverUrl: string = configured.replace(/\/+$/, "");
