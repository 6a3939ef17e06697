// Only NetInfo's native module is faked. Its JavaScript runs, so tests observe the URLs that it probes.
import { setImmediate } from 'node:timers/promises';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SERVER_HEADER } from '../../../../src/domain/problems';
import { phone, type Connectivity } from '../fakePhone';

function getNetworkState() {
  const isConnected = phone.connectivity !== 'offline';
  return {
    type: isConnected ? 'wifi' : 'none',
    isConnected,
    ...(Platform.OS === 'android' && { isInternetReachable: phone.connectivity === 'online' }),
  };
}

export const fakeNetInfoModule = {
  getCurrentState: async () => getNetworkState(),
  configure() {},
  addListener() {},
  removeListeners() {},
};

export function setConnectivity(connectivity: Connectivity) {
  phone.connectivity = connectivity;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', getNetworkState());
}

/** Records `url` and responds according to `phone.connectivity`, without opening a socket. */
export async function fakeFetch(url: unknown) {
  phone.fetchedUrls.push(String(url));
  await setImmediate();
  if (phone.connectivity === 'offline') throw new TypeError('Network request failed');
  if (phone.connectivity === 'captive_portal') return new Response('<html></html>');
  return new Response(null, { headers: { [SERVER_HEADER]: '1' } });
}
