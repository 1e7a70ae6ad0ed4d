/** Logs the failure of background work that has no caller to reject to. */
export function reportError(operation: string, error: unknown): void {
  console.error(`${operation} failed`, error);
}
