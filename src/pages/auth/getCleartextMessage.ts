import { Platform } from 'react-native';
import { isCleartextAddress } from '../../domain/serverAddress';
import { i18n } from '../../i18n';

/**
 * Returns the message for an unreachable `serverUrl` that uses HTTP on a phone, else undefined.
 * The OS reports a blocked cleartext request as an ordinary network error.
 */
export function getCleartextMessage(serverUrl: string): string | undefined {
  if (Platform.OS === 'web' || !isCleartextAddress(serverUrl)) return undefined;
  return i18n.t('auth:server.cleartext');
}
