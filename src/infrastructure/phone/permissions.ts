import type { PermissionResponse } from 'expo';
import type { Permission } from '../../services/platform';

export function permissionOf({ granted, status, canAskAgain }: PermissionResponse): Permission {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undecided';
  return canAskAgain ? 'denied' : 'blocked';
}
