import type { Handoff } from '../../services/platform';
import { telAddress } from '../common/dialling';
import { formatCoordinates, getDirectionsUrl } from '../common/directions';

function getMobileSystem(): 'ios' | 'android' | null {
  if (/iPhone|iPad/.test(navigator.userAgent)) return 'ios';
  return /Android/.test(navigator.userAgent) ? 'android' : null;
}

export const handoff: Handoff = {
  async shareText(text) {
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if ((error as Error).name === 'AbortError') return 'cancelled';
      // Many desktop browsers have no share sheet.
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
  },
  call: async (phone) => window.location.assign(telAddress(phone)),
  async openDirections(destination) {
    const system = getMobileSystem();
    if (!system) {
      // A desktop browser ignores a maps link without an error if no app handles it.
      await navigator.clipboard.writeText(formatCoordinates(destination));
      return 'copied';
    }
    window.location.assign(getDirectionsUrl(destination, system));
    return 'opened';
  },
  openSettings: null,
  // The page's content security policy lets it reach only the server that it came from.
  openServer: (serverUrl) => window.location.assign(serverUrl),
};
