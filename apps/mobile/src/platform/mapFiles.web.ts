// mapProtocols.web.ts answers both kinds of address.
export const archiveUrl = (path: string): string => `pmtiles://${path}`;

/** The font is among the app's own files, which the service worker holds. */
export const installFont = async (): Promise<string> => "font://{fontstack}/{range}";
