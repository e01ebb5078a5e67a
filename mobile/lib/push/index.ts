// The one place that chooses the provider.
export { fireTestNotification, localPush as push } from './local-push';
