import type { Permission } from '../../services/platform';

const PERMISSIONS: Record<PermissionState, Permission> = {
  granted: 'granted',
  prompt: 'undecided',
  denied: 'blocked',
};

interface BrowserPermission {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

/** A browser asks only when the thing is used: `attempt` uses it, and answers whether that was allowed. */
export function browserPermission(
  name: PermissionName,
  attempt: () => Promise<boolean>,
): BrowserPermission {
  // Safari and Firefox go on answering "prompt" after the user has allowed it for this visit.
  let allowed = false;

  async function permission(): Promise<Permission> {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' && allowed ? 'granted' : PERMISSIONS[state];
  }

  async function requestPermission(): Promise<Permission> {
    if ((await permission()) === 'undecided') allowed = await attempt();
    const answer = await permission();
    return answer === 'undecided' ? 'denied' : answer;
  }

  return { permission, requestPermission };
}
