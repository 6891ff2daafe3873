/**
 * Starts work that no caller awaits and discards its failure. Use it only where
 * a later event repeats the work or the app functions without its result.
 */
export function runInBackground(task: Promise<unknown>): void {
  task.catch(() => undefined);
}
