import { observable, when } from '@legendapp/state';

type Task = (signal: AbortSignal) => Promise<void>;

/** Android ends a worker after 10 minutes without notice. */
const MAX_RUN_MS = 9 * 60_000;
const REGISTRATION_TIMEOUT_MS = 20_000;

/** Holds a run until the task is known: the OS can ask for one before the services have started. */
export function createTaskRunner() {
  const hasTask$ = observable(false);
  let task: Task | null = null;

  function waitForTask(): Promise<void> {
    return new Promise((resolve) => {
      const timeout = setTimeout(resolve, REGISTRATION_TIMEOUT_MS);
      void when(hasTask$, () => {
        clearTimeout(timeout);
        resolve();
      });
    });
  }

  return {
    setTask(newTask: Task): void {
      task = newTask;
      hasTask$.set(true);
    },

    async runTask(controller: AbortController): Promise<void> {
      await waitForTask();
      if (!task) throw new Error(`no task was registered within ${REGISTRATION_TIMEOUT_MS} ms`);
      const timeout = setTimeout(() => controller.abort(), MAX_RUN_MS);
      try {
        await task(controller.signal);
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
