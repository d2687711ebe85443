export type Permission = 'granted' | 'denied' | 'unasked';

export interface NeedsPermission {
  permission: () => Promise<Permission>;
  /** Shows the system's question if it may still be asked. */
  requestPermission: () => Promise<Permission>;
}
