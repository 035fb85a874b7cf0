import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK = 'sync';
/** The shortest interval that Android allows. Both systems treat it as a wish. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this task alone, with no screen. */
export function defineBackgroundSync(sync: () => Promise<void>): void {
  TaskManager.defineTask(TASK, () =>
    sync().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export function scheduleBackgroundSync(wanted: boolean): Promise<void> {
  return wanted
    ? BackgroundTask.registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK);
}
