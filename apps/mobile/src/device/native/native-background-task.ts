import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest interval that Android allows. iOS chooses its own times. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at module scope: the system can run the bundle for a task without mounting the app. */
export function registerBackgroundTask(name: string, runTask: () => Promise<void>): void {
  defineTask(name, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });
  // The user can restrict background work, and the app then sends on its next launch.
  registerTaskAsync(name, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(() => undefined);
}
