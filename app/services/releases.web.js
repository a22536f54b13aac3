import { showToast } from '../utils/toast';

/** Installs the worker that lets the app open offline, and offers a reload when a new release takes over. */
export default function watchReleases() {
  const { serviceWorker } = navigator;
  // Browsers allow no worker over plain HTTP.
  if (!serviceWorker || __DEV__) return;

  let running = serviceWorker.controller;
  serviceWorker.addEventListener('controllerchange', () => {
    if (running) {
      showToast({
        tone: 'info',
        title: 'A new version is ready',
        action: { label: 'Reload', onPress: () => window.location.reload() },
      });
    }
    running = serviceWorker.controller;
  });

  // Registering also looks for a new release. Offline it fails, and the worker in place carries on.
  const refresh = () =>
    serviceWorker
      .register('/app/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => {});
  document.addEventListener('visibilitychange', () => document.hidden || refresh());
  refresh();
}
