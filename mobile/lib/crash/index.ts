import type * as Library from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { scrubbedError } from './scrubbedError';

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, rejection: unknown) => void;
  }) => void;
}

let reporter: { library: typeof Library; crashlytics: Library.Crashlytics } | undefined;

/** Call once, at start. Does nothing unless the build was given the operator's Firebase files. */
export function startCrashReports(): void {
  // Without its native half, as in Expo Go, even loading the library throws.
  if (reporter || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  const library: typeof Library = require('@react-native-firebase/crashlytics');
  reporter = { library, crashlytics: library.getCrashlytics() };

  // The library has just installed a handler that sends messages as they are.
  const sendCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendCrash(scrubbedError(error), isFatal));

  // The library watches a promise polyfill that Hermes does not use. In development, React Native
  // has this hook for its own warnings.
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, rejection) => reportProblem(rejection),
  });
}

/** The two ids are all that a report says about who was signed in. */
export function identifyForCrashReports(ids: { userId: string; merchantId: string } | null): void {
  if (!reporter) return;
  const { library, crashlytics } = reporter;
  library.setUserId(crashlytics, ids?.userId ?? '').catch(reportProblem);
  library.setAttribute(crashlytics, 'merchantId', ids?.merchantId ?? '').catch(reportProblem);
}

/** Records an error that the app survived. */
export function reportProblem(error: unknown): void {
  reporter?.library.recordError(reporter.crashlytics, scrubbedError(error));
}
