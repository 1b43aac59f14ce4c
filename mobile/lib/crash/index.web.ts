import type * as Tablet from './index';

// Crashlytics has no web SDK, so the web build sends nothing and leaves the library out.
const nothing = (): void => {};

export const startCrashReports: typeof Tablet.startCrashReports = nothing;
export const identifyForCrashReports: typeof Tablet.identifyForCrashReports = nothing;
export const reportProblem: typeof Tablet.reportProblem = nothing;
