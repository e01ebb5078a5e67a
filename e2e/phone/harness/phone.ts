import { BUILT_FOR } from '../../../scripts/phone-bundles';
import { App } from './app';
import type { Device, Platform } from './device';
import { type Drag, Finder, Locator } from './locator';
import type { Network } from './network';
import { type Box, centreOf, outline, type Point, type View } from './view';

/** All in the phone's time. */
const MS = { tap: 48, swipe: 160, settle: 400, retry: 100, patience: 20_000 };

/** A phone in a person's hand. */
export class Phone extends Finder {
  readonly phone = this;
  readonly description = 'screen';
  private running?: App;

  constructor(readonly device: Device) {
    super();
  }

  get app(): App {
    if (!this.running) throw new Error('The app is not running. Call launch() first.');
    return this.running;
  }

  get platform(): Platform {
    return this.device.platform;
  }

  get network(): Network {
    return this.device.network;
  }

  get safeArea(): Box {
    const { width, height, insets } = this.device.screen;
    return { x: 0, y: insets.top, width, height: height - insets.top - insets.bottom };
  }

  views(): View[] {
    return [this.app.tree.window];
  }

  /** Starts the app afresh with what the device has stored: from its icon, or by a link or path. */
  async launch(link?: string): Promise<void> {
    this.close();
    this.running = new App(this.device, link ? appLink(link) : null);
    this.running.start();
    await this.settle();
  }

  /** Ends the app without warning, as the system may. */
  close(): void {
    if (this.running) this.running.isClosed = true;
    this.running = undefined;
    this.device.clock.cancelAll();
  }

  /** Hands a link or path to the running app. */
  async openLink(link: string): Promise<void> {
    const url = appLink(link);
    this.app.emit('url', { url });
    this.app.emitFrom('ExpoLinking', 'onURLReceived', { url });
    await this.settle();
  }

  /** Android's Back, or the swipe from the left edge on iOS. */
  async back(): Promise<void> {
    const { tree } = this.app;
    if (this.platform === 'ios') {
      const stack = tree.window
        .descendants()
        .findLast(({ name, children }) => name === 'RNSScreenStack' && children.length > 1);
      const screen = stack?.children.at(-1);
      if (screen && screen.props.gestureEnabled !== false) {
        const type = screen.props.preventNativeDismiss
          ? 'topNativeDismissCancelled'
          : 'topDismissed';
        tree.fire(screen, type, { dismissCount: 1 });
      }
    } else if (tree.window.isModal) tree.fire(tree.window, 'topRequestClose');
    else this.app.emit('hardwareBackPress');
    await this.settle();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.network.isOnline = isOnline;
    this.running?.emitFrom('ExpoNetwork', 'onNetworkStateChanged', { isConnected: isOnline });
    await this.settle();
  }

  async setAppState(state: 'active' | 'background'): Promise<void> {
    this.app.emit('appStateDidChange', { app_state: state });
    await this.settle();
  }

  async tapAt(point: Point): Promise<void> {
    await this.app.gestures.touch(point, point, MS.tap);
    await this.settle();
  }

  /** Without `from`, the swipe is centred on the screen. */
  async swipe({
    from,
    dx = 0,
    dy = 0,
    durationMs = MS.swipe,
  }: Drag & { from?: Point }): Promise<void> {
    const middle = centreOf(this.safeArea);
    const start = from ?? { x: middle.x - dx / 2, y: middle.y - dy / 2 };
    await this.app.gestures.touch(start, { x: start.x + dx, y: start.y + dy }, durationMs);
    await this.settle();
  }

  /** Sets the date picker on an iOS screen, or answers each of Android's open dialogs. */
  async pickDate(date: Date): Promise<void> {
    if (this.platform === 'ios') {
      const pickers = () =>
        this.app.tree.window.descendants().filter(({ name }) => name === 'RNDateTimePicker');
      return new Locator(this, 'date picker', pickers).send('topChange', () => ({
        timestamp: date.getTime(),
        utcOffset: 0,
      }));
    }
    if (!this.app.answerDialog) throw new Error(this.explain('No date or time dialog is open.'));
    while (this.app.answerDialog) {
      this.app.answerDialog(date);
      await this.settle();
    }
  }

  /** The arguments of each call so far to a native method, such as `ExpoHaptics.selectionAsync`. */
  callsTo(method: string): any[][] {
    return this.device.nativeCalls.filter(({ name }) => name === method).map(({ args }) => args);
  }

  /** Lets the phone's time pass, which takes almost no real time. The server's clock stays. */
  wait(ms: number): Promise<void> {
    return this.device.clock.advance(ms);
  }

  /** The pause after each action, in which animations end and calls are answered. */
  settle(): Promise<void> {
    return this.wait(MS.settle);
  }

  /** Lets time pass until `check` names no problem. Gives the last problem if patience runs out. */
  async retry(check: () => string | undefined): Promise<string | undefined> {
    for (let waited = 0; ; waited += MS.retry) {
      const problem = check();
      if (!problem || waited >= MS.patience) return problem;
      await this.wait(MS.retry);
    }
  }

  /** The screen as text. */
  dump(): string {
    return this.running ? outline(this.app.tree.window) : 'The app is not running.';
  }

  explain(problem: string): string {
    return [problem, ...this.device.faults, this.dump()].join('\n\n');
  }
}

/** The test's server has a loopback address, which the app knows by the address it was built for. */
function appLink(link: string): string {
  const { hostname, pathname, search, hash, href } = new URL(link, BUILT_FOR);
  return hostname === '127.0.0.1' ? BUILT_FOR + pathname + search + hash : href;
}
