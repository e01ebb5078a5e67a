// A browser has no keychain. Its own storage is private to the origin and shared by its tabs.
export { deviceStorage as secretStorage } from './device-storage';
