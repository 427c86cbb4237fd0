// Crashlytics has no web SDK, so reports from a browser are dropped.
import type * as Phone from './crashReports';

const drop = () => undefined;

export const startCrashReports: typeof Phone.startCrashReports = drop;
export const setCrashUser: typeof Phone.setCrashUser = drop;
export const reportCrash: typeof Phone.reportCrash = drop;
