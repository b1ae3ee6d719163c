import type { PermissionResponse } from 'expo';

/** `undetermined` can still be asked for; `denied` is changed only in the device's settings. */
export type Permission = `${PermissionResponse['status']}`;

export interface NeedsPermission {
  /** Shows no prompt. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

type PermissionCall = () => Promise<PermissionResponse>;

export const permissionThrough = (
  read: PermissionCall,
  request: PermissionCall,
): NeedsPermission => ({
  permission: async () => (await read()).status,
  requestPermission: async () => (await request()).status,
});
