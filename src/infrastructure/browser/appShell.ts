/**
 * Registers the service worker that keeps the app's own files, so that it opens with no network.
 * A new release downloads in the background and takes over at the next start, never in mid-work.
 */
export async function keepAppShell(): Promise<void> {
  const { serviceWorker } = navigator;
  const newRelease = (await serviceWorker.getRegistration())?.waiting;
  if (newRelease) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    newRelease.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
}
