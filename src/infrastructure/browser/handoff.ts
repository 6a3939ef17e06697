import type { Handoff } from '../../services/platform';
import { telAddress } from '../common/dialling';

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
  openSettings: null,
  // The page's content security policy lets it reach only the server that it came from.
  openServer: (serverUrl) => window.location.assign(serverUrl),
};
