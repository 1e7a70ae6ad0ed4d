import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { createTaskRunner } from './taskRunner';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('createTaskRunner', () => {
  it('runs a task that is registered after the OS asked for a run', async () => {
    const runner = createTaskRunner();
    const task = vi.fn(async () => {});
    const run = runner.runTask(new AbortController());
    runner.setTask(task);
    await run;

    expect(task).toHaveBeenCalledOnce();
  });

  it('fails a run for which no task is registered', async () => {
    const run = createTaskRunner().runTask(new AbortController());

    await expect(Promise.all([run, vi.advanceTimersByTimeAsync(20_000)])).rejects.toThrow(
      'no task was registered within 20000 ms',
    );
  });

  it('aborts a task after 9 minutes', async () => {
    const runner = createTaskRunner();
    const controller = new AbortController();
    runner.setTask(() => new Promise(() => {}));
    void runner.runTask(controller);
    await vi.advanceTimersByTimeAsync(540_000);

    expect(controller.signal.aborted).toBe(true);
  });
});
