import { Linking, Platform, Share } from 'react-native';
import type { Handoff } from '../../services/platform';
import { telAddress } from '../common/dialling';
import { getDirectionsUrl } from '../common/directions';

export const handoff: Handoff = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  call: (phone) => Linking.openURL(telAddress(phone)),
  async openDirections(destination) {
    await Linking.openURL(getDirectionsUrl(destination, Platform.OS === 'ios' ? 'ios' : 'android'));
    return 'opened';
  },
  openSettings: () => Linking.openSettings(),
  openServer: null,
};
