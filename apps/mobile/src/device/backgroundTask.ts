import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from '~/shared/services';

const TASK_NAME = 'check-alerts';
const INTERVAL_MINUTES = 30;

/** Call it at the entry point's module scope, because the system can run the task without any screen. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  );
}

export const backgroundTask: BackgroundTask = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
