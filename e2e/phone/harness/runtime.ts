import vm from 'node:vm';

import type { Clock } from './clock';

/** What crosses between a bundle and the native side has no types of ours. */
export type Bag = Record<string, any>;
export type Callback = (...args: any[]) => any;

/** A JavaScript runtime of its own, whose dates follow the phone's clock. Returns its global object. */
export function createRuntime(clock: Clock): Bag {
  const runtime: Bag = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  runtime.global = runtime;
  runtime.Date.now = () => clock.now;
  runtime.Date = new Proxy(runtime.Date, {
    construct: (RealDate, args) => Reflect.construct(RealDate, args.length ? args : [clock.now]),
  });
  // React reports anything else that is thrown, such as a stand-in's error, as "Unspecified error".
  Object.defineProperty(runtime.Error, Symbol.hasInstance, {
    value(this: Callback, thrown: unknown) {
      const isOwn = Function.prototype[Symbol.hasInstance].call(this, thrown);
      return isOwn || (this === runtime.Error && thrown instanceof Error);
    },
  });
  return runtime;
}

/** Data with the runtime's own prototypes, which libraries check. */
export const copyInto = (runtime: Bag, data: unknown) =>
  data === undefined ? undefined : runtime.JSON.parse(JSON.stringify(data));

/** Any method that the stand-in lacks does nothing. `onCall` hears of every call. */
export function withDefaults(
  standIn: Bag,
  onCall?: (method: string, args: unknown[]) => void,
): Bag {
  return new Proxy(standIn, {
    get(target, name, self) {
      const member = Reflect.get(target, name);
      if (typeof name !== 'string' || /^([^a-z]|then$|constructor$)/.test(name)) return member;
      if (name in target && typeof member !== 'function') return member;
      return (...args: unknown[]) => {
        onCall?.(name, args);
        if (member) return member.apply(self, args);
        if (name === 'getConstants') return {};
        return name.endsWith('Async') ? Promise.resolve() : undefined;
      };
    },
  });
}
