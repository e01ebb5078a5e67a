import type { App } from './app';
import type { Bag, Callback } from './runtime';

const constants = (values: Bag) => ({ ...values, getConstants: () => values });

function networking(app: App): Bag {
  let lastId = 0;
  function send(id: number, { method, url, headers, data }: Bag) {
    const bytes = data?.base64 && Buffer.from(data.base64, 'base64');
    app.device.network.send({ method, url, headers, body: data?.string, bytes }, (answer) => {
      if (app.isClosed) return;
      if (answer) {
        app.emit('didReceiveNetworkResponse', [id, answer.status, answer.headers, url]);
        app.emit('didReceiveNetworkData', [id, answer.body]);
      }
      app.emit('didCompleteNetworkResponse', [id, answer ? '' : 'No connection', false]);
    });
  }
  const sendRequest = {
    ios(request: Bag, onStart: Callback) {
      onStart(++lastId);
      send(lastId, request);
    },
    android: (...[method, url, id, headers, data]: any[]) =>
      send(id, { method, url, headers: Object.fromEntries(headers), data }),
  };
  return { sendRequest: sendRequest[app.device.platform] };
}

function asyncStorage({ device }: App): Bag {
  const { storage } = device;
  return {
    getAllKeys: (done: Callback) => done(null, [...storage.keys()]),
    multiGet: (keys: string[], done: Callback) =>
      done(
        null,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(entries: [string, string][], done: Callback) {
      if (device.isStorageFull) return done([{ message: 'The disk is full.' }]);
      for (const [key, value] of entries) storage.set(key, value);
      done(null);
    },
    multiRemove(keys: string[], done: Callback) {
      for (const key of keys) storage.delete(key);
      done(null);
    },
  };
}

const androidDialog = (app: App, action: string): Bag => ({
  open: () =>
    new Promise((resolve) => {
      app.answerDialog = (picked) => {
        app.answerDialog = undefined;
        resolve(
          picked
            ? { action, timestamp: picked.getTime(), utcOffset: 0 }
            : { action: 'dismissedAction' },
        );
      };
    }),
});

/** Stand-ins for React Native's own modules and for community ones, by their native names. */
export function nativeModules(app: App): Record<string, Bag | null> {
  const { clock, screen, platform, fail } = app.device;
  const { insets, ...size } = screen;
  const window = { scale: 3, fontScale: 1, ...size };
  const answersNo = (done: Callback) => done(false);
  const linking = {
    getInitialURL: async () => app.launchUrl,
    openURL: async () => true,
    openSettings: async () => {},
  };
  // An animation on the native driver jumps to its end.
  const animated = {
    startAnimatingNode: (_id: number, _node: number, { toValue }: Bag, onEnd: Callback) =>
      clock.after(1, () => onEnd({ finished: true, value: toValue })),
  };

  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      ...(platform === 'ios' ? { osVersion: '26.0', interfaceIdiom: 'phone' } : { Version: 36 }),
    }),
    DeviceInfo: constants({ Dimensions: { window, screen: window }, isEdgeToEdge: true }),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    SettingsManager: constants({ settings: {} }),
    StatusBarManager: constants({ HEIGHT: insets.top }),
    AppState: constants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    AccessibilityInfo: { isReduceMotionEnabled: answersNo, isTouchExplorationEnabled: answersNo },
    AccessibilityManager: {
      getCurrentReduceMotionState: answersNo,
      getCurrentVoiceOverState: answersNo,
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (run: Callback) => void Promise.resolve().then(run).catch(fail),
    },
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run: Callback) =>
        clock.after(1, () => run({ timeRemaining: () => 50 })),
      cancelIdleCallback: (id: number) => clock.cancel(id),
    },
    NativeDOMCxx: {
      ...app.tree.measuring,
      linkRootNode: () => ({}),
      isConnected: () => true,
      getChildNodes: () => [],
    },
    NativeAnimatedModule: platform === 'android' ? animated : null,
    NativeAnimatedTurboModule: platform === 'ios' ? animated : null,
    Networking: networking(app),
    LinkingManager: linking,
    IntentAndroid: linking,
    ShareModule: { share: async () => ({ action: 'sharedAction' }) },
    RNCAsyncStorage: asyncStorage(app),
    RNCSafeAreaContext: constants({
      initialWindowMetrics: { insets, frame: { x: 0, y: 0, ...size } },
    }),
    RNCDatePicker: androidDialog(app, 'dateSetAction'),
    RNCTimePicker: androidDialog(app, 'timeSetAction'),
    RNGestureHandlerModule: app.gestures.module,
    ...app.worklets.modules,
  };
}
