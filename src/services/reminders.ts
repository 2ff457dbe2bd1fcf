export type PermissionState = 'granted' | 'blocked' | 'not-asked';

export interface Reminders {
  /** Asks for permission if need be, then repeats daily at `HH:mm`. */
  schedule(time: string): Promise<PermissionState>;
  cancel(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  /** Leaves for the app's page in the device's settings, where a block is lifted. */
  openSettings(): Promise<void>;
}
