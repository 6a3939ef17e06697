import type { Network } from '../../services/platform';

export const network: Network = {
  watch(_serverUrl, onChange) {
    const watching = new AbortController();
    const report = (): void => onChange(navigator.onLine);
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
