/** Asks the browser to keep the app's files, and not to clear its storage, where unsent work lies, to save space. */
export function keepAppFiles(): void {
  if (__DEV__) return;
  navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn);
  navigator.storage?.persist?.().catch(console.warn);
}
