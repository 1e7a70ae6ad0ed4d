import type { Platform } from '../../src/services/platform';
import type { FakeRecorder } from './FakeRecorder';

const NEVER_SETTLED = new Promise<never>(() => {});

/**
 * One run of the app on a test platform. After `kill`, its asynchronous calls neither act nor
 * return, so an operation stops between two awaits exactly as it does when a process dies.
 */
export class FakeProcess {
  /** The view of the platform that this run's services use. */
  readonly platform: Platform;
  isKilled = false;
  private remainingStepCount = Infinity;
  private isFileReadable = true;
  private readonly killListeners: (() => void)[] = [];

  constructor(private readonly device: Platform & { recorder: FakeRecorder }) {
    this.platform = {
      ...device,
      files: this.interceptCalls(device.files),
      keyValueStore: this.interceptCalls(device.keyValueStore),
      secureStore: this.interceptCalls(device.secureStore),
      thumbnailer: this.interceptCalls(device.thumbnailer),
      notifier: this.interceptCalls(device.notifier),
      crypto: this.interceptCalls(device.crypto, ['createId']),
      recorder: this.interceptCalls(device.recorder, [
        'subscribe',
        'releaseProcess',
        'updateNotificationText',
      ]),
    };
  }

  onKill(listener: () => void): void {
    this.killListeners.push(listener);
  }

  /** `isFileReadable` says whether the file that is being recorded survives. */
  kill({ isFileReadable = this.isFileReadable } = {}): void {
    if (this.isKilled) return;
    this.isKilled = true;
    this.device.recorder.simulateCrash({ isFileReadable });
    for (const listener of this.killListeners) listener();
  }

  /** Each asynchronous call has two steps: just before its effect and just after. */
  killAfterSteps(stepCount: number, { isFileReadable = true } = {}): void {
    this.remainingStepCount = stepCount;
    this.isFileReadable = isFileReadable;
  }

  /** Makes every asynchronous method of `target` a point at which this process can die. */
  interceptCalls<Target extends object>(target: Target, synchronousNames: string[] = []): Target {
    return new Proxy(target, {
      get: (_, name) => {
        const member: unknown = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        if (synchronousNames.includes(String(name))) return member.bind(target);
        return (...parameters: unknown[]) => this.runCall(() => member.apply(target, parameters));
      },
    });
  }

  private async runCall(call: () => unknown): Promise<unknown> {
    if (!this.takeStep()) return NEVER_SETTLED;
    const [outcome] = await Promise.allSettled([call()]);
    if (!this.takeStep()) return NEVER_SETTLED;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  /** Returns whether the process is still alive. */
  private takeStep(): boolean {
    if (this.remainingStepCount <= 0) this.kill();
    this.remainingStepCount -= 1;
    return !this.isKilled;
  }
}
