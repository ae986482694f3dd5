/** Crashlytics has no browser version, and React has already logged the error. */
export function reportCrash(_error: Error): void {}
