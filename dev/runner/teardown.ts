/** Undoes the steps of a setup in reverse order. */
export class Teardown {
  private readonly steps: (() => Promise<unknown>)[] = [];

  /** Adds `stop` to the result of `setUp`. When `setUp` fails, its finished steps are undone. */
  static async runSetup<Result extends object>(
    setUp: (teardown: Teardown) => Promise<Result>,
  ): Promise<Result & { stop(): Promise<void> }> {
    const teardown = new Teardown();
    try {
      return { ...(await setUp(teardown)), stop: () => teardown.runSteps() };
    } catch (error) {
      await teardown.runSteps();
      throw error;
    }
  }

  addStep(step: () => Promise<unknown>): void {
    this.steps.push(step);
  }

  async runSteps(): Promise<void> {
    const step = this.steps.pop();
    if (!step) return;
    try {
      await step();
    } finally {
      await this.runSteps();
    }
  }
}
