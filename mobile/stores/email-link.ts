import { MINUTE_MS } from '@opinion-spectrum/contract';

import { createDeviceStore } from './device-store';

/** How long a link lasts, and how long after using one the server lets a password be set. */
export const LINK_MINUTES = 15;

const linkStore = createDeviceStore('email-link', { askedForPasswordAt: 0, provenAt: 0 });

const isRecent = (time: number): boolean => Math.abs(Date.now() - time) < LINK_MINUTES * MINUTE_MS;

export function noteLinkRequest({ forPassword }: { forPassword: boolean }): void {
  linkStore.setState({ askedForPasswordAt: forPassword ? Date.now() : 0 });
}

export function linkWasForPassword(): boolean {
  return isRecent(linkStore.getState().askedForPasswordAt);
}

export function noteProof({ byLink }: { byLink: boolean }): void {
  linkStore.setState({ askedForPasswordAt: 0, provenAt: byLink ? Date.now() : 0 });
}

/** A guess that picks which form to show. The server has the last word. */
export function useMaySetPassword(): boolean {
  return isRecent(linkStore((state) => state.provenAt));
}
