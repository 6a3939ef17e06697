import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/**
 * Returns the URL that launched the app, or a later one received while `isMember` is false, so that
 * it can be opened after sign-in. Signing out clears it.
 */
export function usePendingLink(isMember: boolean): string | null {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => void Linking.getInitialURL().then(setUrl), []);
  useEffect(() => {
    if (isMember) return () => setUrl(null);
    const subscription = Linking.addEventListener('url', (event) => setUrl(event.url));
    return () => subscription.remove();
  }, [isMember]);
  return url;
}
