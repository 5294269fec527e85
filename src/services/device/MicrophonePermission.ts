/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type MicrophonePermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface MicrophonePermission {
  /** Shows the system prompt unless the user has already decided. */
  request(): Promise<MicrophonePermissionStatus>;
  openSettings(): Promise<void>;
}
