/** A browser takes the lock back from a hidden page, and Safari gives it only after a tap. */
const CHANCES = ['visibilitychange', 'pointerup'];

export function stayAwake(): () => void {
  let held: Promise<WakeLockSentinel | null> = Promise.resolve(null);
  function renew(): void {
    held = held
      .then((lock) => (lock && !lock.released ? lock : navigator.wakeLock.request('screen')))
      // It is refused over plain HTTP, and on a low battery.
      .catch(() => null);
  }
  renew();
  for (const chance of CHANCES) document.addEventListener(chance, renew, true);
  return () => {
    for (const chance of CHANCES) document.removeEventListener(chance, renew, true);
    void held.then((lock) => lock?.release());
  };
}
