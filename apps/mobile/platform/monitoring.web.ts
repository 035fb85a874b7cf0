import type { Monitoring } from './monitoring';

/** Bugsnag's Expo library has no web side, so errors go to the browser's console. */
export function startMonitoring(): Monitoring {
  return {
    setUser: () => {},
    leaveCrumb: () => {},
    report: (error, context) => console.warn(context, error),
  };
}
