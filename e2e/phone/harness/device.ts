import type { Platform } from '../../../scripts/phone-bundles';
import { Clock } from './clock';
import { Network } from './network';
import type { Bag } from './runtime';

export type { Platform };

const FAULT_LINES = 6;

export const SCREENS = {
  small: { width: 320, height: 568, insets: { top: 20, bottom: 16, left: 0, right: 0 } },
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
};
export type Screen = typeof SCREENS.regular & { fontScale?: number };

export type DeviceOptions = { platform: Platform; screen: Screen; serverUrl: string; now: Date };

/** Everything about a phone that outlasts one run of the app. */
export class Device {
  readonly platform: Platform;
  readonly screen: Screen;
  readonly clock: Clock;
  readonly network: Network;
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  readonly files = new Map<string, string>();
  /** Errors and warnings. Any that are left at the end fail the journey. */
  readonly faults: string[] = [];
  readonly nativeCalls: { name: string; args: any[] }[] = [];
  /** Methods to add to a native module, or to replace, by the module's name. Set before a launch. */
  readonly standIns: Record<string, Bag> = {};
  /** Settings that replace those under `extra` in app.config.ts. Set before a launch. */
  readonly extra: Bag = {};
  isStorageFull = false;
  notificationPermission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  /** What the reader answers when the system asks about notifications. */
  allowsNotifications = true;

  constructor({ platform, screen, serverUrl, now }: DeviceOptions) {
    this.platform = platform;
    this.screen = screen;
    this.clock = new Clock(now, this.fail);
    this.network = new Network(serverUrl, this.clock);
  }

  readonly fail = (error: any): void =>
    void this.faults.push(
      String(error?.stack ?? error)
        .split('\n', FAULT_LINES)
        .join('\n'),
    );
}
