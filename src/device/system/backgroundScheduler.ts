import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import type { BackgroundScheduler } from '../../services/platform';
import { reportError } from '../../services/reportError';
import { createTaskRunner } from './taskRunner';

const TASK_NAME = 'roadseal-backup';
const MIN_INTERVAL_MINUTES = 15;

const runner = createTaskRunner();

// At module scope, because the OS starts the bundle without a screen to run the task.
TaskManager.defineTask(TASK_NAME, async () => {
  const controller = new AbortController();
  const expiration = BackgroundTask.addExpirationListener(() => controller.abort());
  // When a task that launched the process ends while no activity exists, Expo destroys the
  // JavaScript runtime, and with it a recording. So the task must end while the app is open.
  const activation = AppState.addEventListener('change', (status) => {
    if (status === 'active') controller.abort();
  });
  if (AppState.currentState === 'active') controller.abort();
  try {
    await runner.runTask(controller);
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch (error) {
    reportError(`running ${TASK_NAME}`, error);
    return BackgroundTask.BackgroundTaskResult.Failed;
  } finally {
    expiration.remove();
    activation.remove();
  }
});

export const backgroundScheduler: BackgroundScheduler = {
  async registerTask(task) {
    runner.setTask(task);
    await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
  },
};
