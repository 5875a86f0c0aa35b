/** The link that launched the app, if any. Metro picks the platform's file. */
export function getLaunchLink(): Promise<string | null>;
