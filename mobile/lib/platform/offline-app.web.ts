import { SERVICE_WORKER_PATH } from '@opinion-spectrum/contract';

/** Browsers offer service workers on https and on localhost only, and may still refuse one. */
export function keepAppOffline(): void {
  if (__DEV__) return;
  navigator.serviceWorker?.register(SERVICE_WORKER_PATH).catch(() => undefined);
}
