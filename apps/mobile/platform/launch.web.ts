/** The page shows the icon by itself while it is empty. */
export function beginLaunch(): void {}

/** Saves the whole app for use offline, now that doing so no longer slows the start. */
export function finishLaunch(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Fails when offline, and then the copy saved earlier is the one running.
  navigator.serviceWorker.register('/app/sw.js').catch(() => {});
}
