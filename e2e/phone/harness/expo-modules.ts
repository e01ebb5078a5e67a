import { readFileSync } from 'node:fs';

import type { App } from './app';
import type { Answer } from './network';
import type { Bag, Callback } from './runtime';

/** The base class of every Expo module. */
export class ExpoEmitter {
  /** Without a name here, Expo sends a module's events through React Native's emitter instead. */
  readonly __expo_module_name__ = 'stand-in';
  private readonly listeners: Record<string, Set<Callback>> = {};

  addListener(event: string, listener: Callback) {
    const listeners = (this.listeners[event] ??= new Set()).add(listener);
    return { remove: () => listeners.delete(listener) };
  }

  emit(event: string, data: unknown): void {
    this.listeners[event]?.forEach((listener) => listener(data));
  }
}

function expoFetch(app: App): Bag {
  class NativeResponse extends ExpoEmitter {
    answer!: Answer;
    file?: Buffer;

    get status() {
      return this.answer.status;
    }

    get _rawHeaders() {
      return Object.entries(this.answer.headers);
    }

    async arrayBuffer() {
      return new app.runtime.Uint8Array(this.file ?? Buffer.from(this.answer.body)).buffer;
    }

    async text() {
      return this.answer.body;
    }
  }

  class NativeRequest {
    constructor(private readonly response: NativeResponse) {}

    async start(url: string, { method, headers }: Bag, bytes: Uint8Array | null) {
      if (url.startsWith('file:')) {
        this.response.file = readFileSync(new URL(url));
        this.response.answer = { status: 200, headers: {}, body: '' };
        return;
      }
      const body = bytes ? Buffer.from(bytes).toString() : undefined;
      const call = { method, url, headers: Object.fromEntries(headers), body };
      const answer = await new Promise<Answer | undefined>((resolve) =>
        app.device.network.send(call, resolve),
      );
      if (!answer) throw new Error('No connection');
      this.response.answer = answer;
    }
  }
  return { NativeResponse, NativeRequest };
}

function fileSystem({ device: { files } }: App): Bag {
  class Entry {
    constructor(readonly uri: string) {}

    validatePath() {}

    get exists() {
      return files.has(this.uri);
    }

    write(text: string) {
      files.set(this.uri, text);
    }

    delete() {
      files.delete(this.uri);
    }
  }
  return { FileSystemFile: Entry, FileSystemDirectory: Entry, cacheDirectory: 'file:///cache/' };
}

function notificationPermissions({ device }: App): Bag {
  const getPermissionsAsync = async () => {
    const status = device.notificationPermission;
    return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
  };
  return {
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (device.notificationPermission === 'undetermined') {
        device.notificationPermission = device.allowsNotifications ? 'granted' : 'denied';
      }
      return getPermissionsAsync();
    },
  };
}

/** Stand-ins for Expo's modules, by the name that each gives to `requireNativeModule`. */
export function expoModules(app: App): Record<string, Bag> {
  const { keychain, network } = app.device;
  return {
    ExponentConstants: { manifest: app.config, executionEnvironment: 'bare' },
    ExpoAsset: { downloadAsync: async (url: string) => url },
    ExpoCrypto: { randomUUID: () => crypto.randomUUID() },
    ExpoCryptoAES: { EncryptionKey: ExpoEmitter, SealedData: ExpoEmitter },
    ExpoFetchModule: expoFetch(app),
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLinking: { getLinkingURL: () => app.launchUrl },
    ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: network.isOnline }) },
    ExpoNotificationPermissionsModule: notificationPermissions(app),
    FileSystem: fileSystem(app),
    ExpoSecureStore: {
      getValueWithKeySync: (key: string) => keychain.get(key) ?? null,
      setValueWithKeySync: (value: string, key: string) => void keychain.set(key, value),
      deleteValueWithKeyAsync: async (key: string) => void keychain.delete(key),
    },
  };
}
