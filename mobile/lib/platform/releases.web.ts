const ASK_SERVER_MS = 10 * 60_000;
const LOOK_FOR_A_GAP_MS = 2000;

export function takeReleases(isFree: () => boolean): () => void {
  // A page over plain HTTP gets no service worker, and the development server has none to give.
  if (!isSecureContext || __DEV__) return () => {};
  const { serviceWorker } = navigator;
  let registration: ServiceWorkerRegistration | undefined;
  /** The worker that holds this page's release. */
  let own = serviceWorker.controller;

  // Offline, both fail, and the next round tries again.
  function askServer(): void {
    (registration?.update() ?? serviceWorker.register('/app/sw.js', { scope: '/app' })).catch(
      () => {},
    );
  }

  function takeIfFree(): void {
    own ??= serviceWorker.controller;
    if (document.hidden || !isFree()) return;
    if (own === serviceWorker.controller) return registration?.waiting?.postMessage('take over');
    stop();
    location.reload();
  }

  const timers = [
    setInterval(askServer, ASK_SERVER_MS),
    setInterval(takeIfFree, LOOK_FOR_A_GAP_MS),
  ];
  function stop(): void {
    timers.forEach(clearInterval);
    serviceWorker.removeEventListener('controllerchange', takeIfFree);
  }
  serviceWorker.addEventListener('controllerchange', takeIfFree);
  void serviceWorker.ready.then((ready) => (registration = ready));
  askServer();
  return stop;
}
