import { keepStorage } from "./keepStorage";

/** The service worker holds the app, so that any address reloads with no network. Metro serves none. */
export async function registerServiceWorker(): Promise<ServiceWorkerRegistration | undefined> {
  return __DEV__ ? undefined : navigator.serviceWorker?.register("/sw.js");
}

export async function keepAppOffline(signal: AbortSignal): Promise<boolean> {
  keepStorage();
  if (navigator.serviceWorker?.controller) return true;
  const registration = await registerServiceWorker().catch(() => null);
  const worker = registration?.installing;
  if (!worker) return registration !== null;
  return new Promise((resolve) => {
    worker.addEventListener("statechange", () => resolve(worker.state !== "redundant"));
    signal.addEventListener("abort", () => resolve(false));
  });
}
