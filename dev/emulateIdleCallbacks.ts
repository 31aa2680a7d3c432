/**
 * Makes `requestIdleCallback` run its callback as soon as no other task is pending, as it does on a
 * phone. Chromium waits up to 50 ms between two idle callbacks, and Node and Safari have none.
 */
export function emulateIdleCallbacks(): void {
  globalThis.requestIdleCallback = (callback) => {
    const runCallback = (): void => callback({ didTimeout: false, timeRemaining: () => 0 });
    if (typeof scheduler === 'undefined') setTimeout(runCallback, 0);
    else void scheduler.postTask(runCallback, { priority: 'background' });
    // The app cancels no idle callback, so it needs no handle.
    return 0;
  };
}
