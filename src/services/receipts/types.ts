import type { ObservableReadable } from '@legendapp/state';

/** Sends links to the server right after sealing, on any network, and stores the receipts. */
export interface ReceiptService {
  /** True while the newest receipt shows the phone's clock more than 2 minutes ahead. */
  readonly isClockAhead$: ObservableReadable<boolean>;
  /** Sends every link that has no receipt now, without waiting for the next retry. */
  syncLinks(): Promise<void>;
}
