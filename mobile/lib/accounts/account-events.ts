import { createListeners } from '@/lib/listeners';

/** Each gives a sentence about what signing out would leave behind, or null. */
export const signOutWarnings = createListeners<[userId: string], string | null>();

/** The reader signed out on purpose. An expired sign-in does not count. */
export const signedOut = createListeners<[userId: string]>();

/** The account is gone: erase whatever the device holds for it. */
export const accountDeleted = createListeners<[userId: string]>();

/** The reader left Sign-in without signing in. */
export const signInCancelled = createListeners();

/** The signed-in account has proven its address, so what waited for that can be sent. */
export const addressProven = createListeners();
