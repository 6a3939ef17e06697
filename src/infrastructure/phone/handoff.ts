import { Linking, Share } from 'react-native';
import type { Handoff } from '../../services/platform';
import { telAddress } from '../common/dialling';

export const handoff: Handoff = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  call: (phone) => Linking.openURL(telAddress(phone)),
  openSettings: () => Linking.openSettings(),
  openServer: null,
};
