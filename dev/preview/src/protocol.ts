// How the start page and the browser tests control a preview phone.

export const DEFAULT_SWITCHES = {
  isAirplaneMode: false,
  isCameraAllowed: true,
  isMicrophoneAllowed: true,
  isPushAllowed: true,
  isPushPromptAnswered: true,
  isVoicePackInstalled: true,
};
export type Switches = typeof DEFAULT_SWITCHES;

/** Posted to the preview's window. */
export type PreviewCommand =
  | { type: 'setSwitches'; switches: Partial<Switches> }
  | { type: 'openLink'; url: string }
  | { type: 'sayPhrase'; transcript: string }
  | { type: 'restart' };

/** Applied once, before the app starts. A reload keeps the results, as a restarted phone would. */
export interface LaunchOptions {
  /** The response of the sign-in route, or null to sign out. */
  session?: unknown;
  switches?: Partial<Switches>;
  /** The link that starts the app. */
  link?: string;
  preferences?: Record<string, unknown>;
}

export function buildPreviewUrl(
  {
    previewUrl,
    serverUrl,
    phoneName,
  }: { previewUrl: string; serverUrl: string; phoneName: string },
  options: LaunchOptions,
): string {
  const query = new URLSearchParams({ server: serverUrl, phone: phoneName });
  return `${previewUrl}/?${query}#${encodeURIComponent(JSON.stringify(options))}`;
}
