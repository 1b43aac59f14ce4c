const PARENT_CHECK_MS = 100;
const startedBy = process.ppid;

function isRunByNpx(): boolean {
  const { npm_lifecycle_event: event, npm_lifecycle_script: script = '' } = process.env;
  return event === 'npx' && script.includes('giftcards');
}

/** A repeated signal changes nothing: npm passes on the Ctrl+C that the terminal has also sent. */
export function stopAsked(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
    if (!isRunByNpx()) return;
    // npx passes a signal only to its shell, which on Debian dies and leaves this process behind.
    setInterval(() => process.ppid === startedBy || resolve(), PARENT_CHECK_MS).unref();
  });
}
