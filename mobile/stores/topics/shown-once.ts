import { createDeviceStore } from '@/stores/device-store';

type ShownOnce = {
  /** The topic whose recap offered the reminder and the newsletter. No other recap does. */
  offersTopicId?: string;
  areOffersClosed?: boolean;
  /** The last topic whose ending the reader opened or dismissed. */
  endingTopicId?: string;
};

export const useShownOnce = createDeviceStore<ShownOnce>('shown-once', {});

export function recordShown(change: ShownOnce): void {
  useShownOnce.setState(change);
}
