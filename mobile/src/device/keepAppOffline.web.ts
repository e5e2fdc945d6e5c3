/** Lets the browser open the app with no connection. Only a production build has the worker. */
export function keepAppOffline(): void {
  // A page that is served over plain HTTP, or a private window, may be given none. The app then needs a connection to open.
  if (!__DEV__ && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(() => undefined)
}
