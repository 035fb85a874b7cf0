import type * as Native from './background-sync';

// The database belongs to the open tab, so a closed browser has nothing to sync with.
export const defineBackgroundSync: typeof Native.defineBackgroundSync = () => {};
export const scheduleBackgroundSync: typeof Native.scheduleBackgroundSync = async () => {};
