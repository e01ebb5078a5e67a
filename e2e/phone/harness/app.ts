import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { exportedApp } from '../../../scripts/phone-bundles';
import { FRAME_MS } from './clock';
import type { Device, Platform } from './device';
import { ExpoEmitter, expoModules } from './expo-modules';
import { Gestures } from './gestures';
import { nativeModules } from './native-modules';
import { type Bag, type Callback, copyInto, createRuntime, withDefaults } from './runtime';
import { ViewTree } from './view-tree';
import { installWorklets } from './worklets';

const WARNING_LEVEL = 2;
/** Libraries ask for these to learn where they run. Sentry then sends its reports from JavaScript. */
const ABSENT_MODULES = [
  'BlobModule',
  'EXDevLauncher',
  'ExpoAppMetrics',
  'ExpoGo',
  'ExpoModulesCore',
  'ExpoObserve',
  'ExpoUpdates',
  'NativeModulesProxy',
  'NativePerformanceCxx',
  'NativeUnimoduleProxy',
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
  'RNSentry',
  'UIManager',
];
const compiled: Partial<Record<Platform, vm.Script>> = {};

/** One run of a release bundle, from its launch until it is closed. */
export class App {
  readonly runtime: Bag;
  readonly tree: ViewTree;
  readonly gestures = new Gestures(this);
  readonly worklets: ReturnType<typeof installWorklets>;
  /** The public part of app.config.ts. */
  readonly config: Bag;
  /** Answers Android's date or time dialog, while one is open. */
  answerDialog?: (picked: Date | null) => void;
  isClosed = false;

  constructor(
    readonly device: Device,
    readonly launchUrl: string | null,
  ) {
    const { bundlePath: filename, config } = exportedApp(device.platform);
    this.config = { ...config, extra: { ...config.extra, ...device.extra } };
    this.runtime = createRuntime(device.clock);
    this.tree = new ViewTree(this.runtime, device);
    this.worklets = installWorklets(this.runtime, device.clock, this.tree);
    Object.assign(this.runtime, this.timers(), this.host());
    compiled[device.platform] ??= new vm.Script(readFileSync(filename, 'utf8'), { filename });
  }

  start(): void {
    compiled[this.device.platform]!.runInContext(this.runtime);
    this.runtime.RN$AppRegistry.runApplication('main', {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  }

  /** Sends an event from a React Native module. */
  emit(event: string, data?: unknown): void {
    this.runtime.__rctDeviceEventEmitter.emit(event, copyInto(this.runtime, data));
  }

  /** Sends an event from an Expo module. */
  emitFrom(module: string, event: string, data?: unknown): void {
    this.runtime.expo.modules[module].emit(event, copyInto(this.runtime, data));
  }

  private timers(): Bag {
    const { clock } = this.device;
    const cancel = (id: number) => clock.cancel(id);
    return {
      setTimeout: (run: Callback, ms = 0, ...args: unknown[]) =>
        clock.after(ms, () => run(...args)),
      setInterval: (run: Callback, ms = 0) => clock.after(ms, run, ms || 1),
      requestAnimationFrame: (draw: Callback) => clock.after(FRAME_MS, () => draw(clock.now)),
      clearTimeout: cancel,
      clearInterval: cancel,
      cancelAnimationFrame: cancel,
      nativePerformanceNow: () => clock.now,
    };
  }

  /** The globals that React Native and Expo install before they run a bundle. */
  private host(): Bag {
    const { fail } = this.device;
    return {
      HermesInternal: withDefaults({ hasPromise: () => true, getRuntimeProperties: () => ({}) }),
      TextEncoder,
      console: undefined,
      nativeLoggingHook: (message: string, level: number) =>
        level >= WARNING_LEVEL && fail(message),
      RN$Bridgeless: true,
      RN$useAlwaysAvailableJSErrorHandling: true,
      RN$handleException(error: unknown) {
        fail(error);
        return true;
      },
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
      RN$registerCallableModule() {},
      __nativeComponentRegistry__hasComponent: () => true,
      nativeModuleProxy: this.registry(nativeModules(this), () => ({})),
      expo: {
        EventEmitter: ExpoEmitter,
        NativeModule: ExpoEmitter,
        SharedObject: ExpoEmitter,
        SharedRef: ExpoEmitter,
        uuidv4: () => crypto.randomUUID(),
        getViewConfig: () => ({ validAttributes: { name: true }, directEventTypes: {} }),
        modules: this.registry(expoModules(this), () => new ExpoEmitter()),
      },
    };
  }

  /** A module that is listed as null is absent, and one that is not listed does nothing. */
  private registry(standIns: Record<string, Bag | null>, blank: () => Bag): Bag {
    const { device } = this;
    const create = (module: string) =>
      withDefaults(
        Object.assign(blank(), standIns[module], device.standIns[module]),
        (method, args) => device.nativeCalls.push({ name: `${module}.${method}`, args }),
      );
    return new Proxy<Bag>(
      {},
      {
        get: (made, name) =>
          typeof name !== 'string' || standIns[name] === null || ABSENT_MODULES.includes(name)
            ? undefined
            : (made[name] ??= create(name)),
      },
    );
  }
}
