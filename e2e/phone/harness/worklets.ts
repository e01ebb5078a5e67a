import { type Clock, FRAME_MS } from './clock';
import { type Bag, type Callback, copyInto, createRuntime, withDefaults } from './runtime';
import type { ViewTree } from './view-tree';

type Rebuild = (runtime: Bag) => any;

const rebuilders = new WeakMap<object, Rebuild>();

/** A value on its way between runtimes. One that is kept is rebuilt once in each. */
function pack(rebuild: Rebuild, isKept = false): Bag {
  const packed = { __serializableRef: true };
  const kept = isKept ? new Map<Bag, unknown>() : undefined;
  rebuilders.set(packed, (runtime) => {
    const value = kept?.get(runtime) ?? rebuild(runtime);
    kept?.set(runtime, value);
    return value;
  });
  return packed;
}

const packAsItIs = (value?: unknown) => pack(() => value);

function unpack(packed: any, runtime: Bag) {
  const rebuild = rebuilders.get(packed);
  return rebuild ? rebuild(runtime) : packed;
}

function unpackFields(fields: Bag, runtime: Bag): Bag {
  const object = new runtime.Object();
  for (const [name, field] of Object.entries(fields)) object[name] = unpack(field, runtime);
  return object;
}

const unpackItems = (items: unknown[], runtime: Bag) =>
  runtime.Array.from(items, (item: unknown) => unpack(item, runtime));

const packWorklet = (fields: Bag) =>
  pack((runtime) => runtime.__valueUnpacker(unpackFields(fields, runtime)), true);

const PACKERS: Record<string, Callback> = {
  String: packAsItIs,
  Number: packAsItIs,
  Boolean: packAsItIs,
  Undefined: packAsItIs,
  HostObject: packAsItIs,
  Synchronizable: packAsItIs,
  Null: () => packAsItIs(null),
  Array: (items, isKept) => pack((runtime) => unpackItems(items, runtime), isKept),
  Object: (fields, isKept) => pack((runtime) => unpackFields(fields, runtime), isKept),
  Set: (items) => pack((runtime) => new runtime.Set(unpackItems(items, runtime))),
  Map: (keys: unknown[], values) =>
    pack((to) => new to.Map(keys.map((key, at) => unpackItems([key, values[at]], to)))),
  RegExp: (source, flags) => pack((runtime) => new runtime.RegExp(source, flags)),
  Error: (_name, message) => pack((runtime) => new runtime.Error(message)),
  Worklet: packWorklet,
  Initializer: packWorklet,
  LEGACY: (fields) =>
    fields.__workletHash ? packWorklet(fields) : pack((runtime) => unpackFields(fields, runtime)),
};

const packersNamed = (prefix: string) =>
  Object.fromEntries(Object.entries(PACKERS).map(([kind, packer]) => [prefix + kind, packer]));

/**
 * The native halves of Worklets and Reanimated. Worklets are rebuilt from their source in a second
 * runtime, as on a phone, so one that calls an ordinary function throws.
 */
export function installWorklets(app: Bag, clock: Clock, tree: ViewTree) {
  const ui = createRuntime(clock);
  const listeners = new Map<number, { worklet: Bag; eventName: string; tag: number }>();
  let lastListener = 0;

  function onUI(work: () => unknown) {
    const result = work();
    ui.__callMicrotasks?.();
    return result;
  }
  const runNow = (worklet: Bag) => unpack(onUI(unpack(worklet, ui)), app);
  const callApp = (remote: Bag, args: () => unknown[]) =>
    clock.after(0, () => unpack(remote, app)(...args()));

  const worklets = withDefaults({
    ...packersNamed('createSerializable'),
    loadUnpackers(...codeLocationAndMap: string[]) {
      for (const code of codeLocationAndMap.filter((_, at) => at % 3 === 0)) {
        ui.eval(`(${code}\n)`).call({ __closure: {} });
      }
    },
    createSerializableNonWorkletFunction: (original: Callback) =>
      pack((runtime) => {
        if (runtime === app) return original;
        const guard = ui.__remoteFunctionUnpacker(original.name);
        rebuilders.set(guard, (to) => (to === app ? original : guard));
        return guard;
      }, true),
    createShareable(_host: number, initial: Bag, _isEager: boolean, decorate: Bag) {
      const host = () => ui.__shareableHostUnpacker(unpack(initial, ui), unpack(decorate, ui));
      const guest: Bag = pack((runtime) => (runtime === app ? guest : host()), true);
      return guest;
    },
    createSynchronizable(value: Bag) {
      const cell = { value };
      const packed = pack((runtime) => runtime.__synchronizableUnpacker({ cell, runtime }), true);
      return Object.assign(packed, { cell, runtime: app });
    },
    synchronizableGetDirty: ({ cell, runtime }: Bag) => unpack(cell.value, runtime),
    synchronizableGetBlocking: ({ cell, runtime }: Bag) => unpack(cell.value, runtime),
    synchronizableSetBlocking: ({ cell }: Bag, value: Bag) => (cell.value = value),
    scheduleOnUI: (jobs: Bag) =>
      clock.after(0, () => onUI(() => unpack(jobs, ui).forEach((job: Callback) => job()))),
    runOnUISync: runNow,
    runOnRuntimeSyncWithId: (_id: number, worklet: Bag) => runNow(worklet),
    scheduleOnRuntimeWithId: (_id: number, worklet: Bag) => clock.after(0, () => runNow(worklet)),
    scheduleOnRN(remote: Bag, args?: Bag) {
      if (!rebuilders.has(remote))
        throw new Error('scheduleOnRN got a function made in a worklet.');
      callApp(remote, () => unpack(args, app) ?? []);
    },
    handlePromise: (settle: Bag, value: Bag) => callApp(settle, () => [unpack(value, app)]),
    getUIRuntimeHolder: () => ({}),
    getUISchedulerHolder: () => ({}),
  });

  const reanimated = withDefaults({
    registerEventHandler(worklet: Bag, eventName: string, tag: number) {
      listeners.set(++lastListener, { worklet, eventName, tag });
      return lastListener;
    },
    unregisterEventHandler: (id: number) => listeners.delete(id),
    getSettledUpdates: () => [],
  });
  Object.assign(ui, packersNamed('_createSerializable'), {
    __RUNTIME_KIND: 2,
    __RUNTIME_NAME: 'UI',
    _WORKLET: true,
    __workletsModuleProxy: worklets,
    performance: { now: () => clock.now },
    _toString: String,
    _getAnimationTimestamp: () => clock.now,
    __nativeRequestAnimationFrame: (draw: Callback) => clock.after(FRAME_MS, () => draw(clock.now)),
    _maybeFlushUIUpdatesQueue() {},
    _updateProps(changes: Bag[]) {
      for (const { shadowNodeWrapper, updates } of changes)
        tree.animate(shadowNodeWrapper.tag, updates);
    },
  });

  const installing = (globals: Bag) => ({
    installTurboModule: () => Boolean(Object.assign(app, globals)),
  });

  return {
    modules: {
      WorkletsModule: installing({ __workletsModuleProxy: worklets }),
      ReanimatedModule: installing({ __reanimatedModuleProxy: reanimated }),
    },
    /** Hands a view's event to the worklets that listen for it. */
    sendEvent(tag: number, eventName: string, event: Bag) {
      for (const listener of [...listeners.values()]) {
        if (listener.tag !== tag || listener.eventName !== eventName) continue;
        onUI(() => unpack(listener.worklet, ui)(clock.now, copyInto(ui, { ...event, eventName })));
      }
    },
  };
}
