export type PageLook = { language: string; dark: boolean; focusColour: string };

/** Tells the browser the app's language and theme. A phone has no page. */
export function describePage(_look: PageLook): void {}
