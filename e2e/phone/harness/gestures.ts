import type { App } from './app';
import { FRAME_MS } from './clock';
import { hitTest } from './hit-test';
import type { Bag } from './runtime';
import type { Point, View } from './view';

const STATE = { undetermined: 0, failed: 1, began: 2, cancelled: 3, active: 4, ended: 5 };
const SENT_TO_WORKLET = 1;
/** How far a finger moves before the system calls it a drag. */
const SLOP = 10;

type Handler = { tag: number; kind: string; config: Bag; viewTag?: number; actionType?: number };
type Attempt = Handler & { view: View; state: number };

/** The native half of Gesture Handler, for pans and taps. */
export class Gestures {
  private readonly handlers = new Map<number, Handler>();

  constructor(private readonly app: App) {}

  readonly module: Bag = {
    install: () => true,
    createGestureHandler: (kind: string, tag: number, config: Bag) =>
      this.handlers.set(tag, { tag, kind, config }),
    attachGestureHandler: (tag: number, viewTag: number, actionType: number) =>
      Object.assign(this.handlers.get(tag) ?? {}, { viewTag, actionType }),
    updateGestureHandler: (tag: number, config: Bag) =>
      Object.assign(this.handlers.get(tag) ?? {}, { config }),
    dropGestureHandler: (tag: number) => this.handlers.delete(tag),
  };

  /** Puts a finger down on whatever lies at `from`, moves it evenly to `to`, and lifts it. */
  async touch(from: Point, to: Point, durationMs: number): Promise<void> {
    const { app } = this;
    const target = hitTest(app.tree.window, from);
    if (!target) throw new Error(`Nothing takes a touch at ${from.x}, ${from.y}.`);
    const finger = new Finger(app, target, from, this.attemptsOn(target));
    const steps = Math.ceil(durationMs / FRAME_MS);
    for (let step = 1; step <= steps; step += 1) {
      await app.device.clock.advance(FRAME_MS);
      const along = (axis: keyof Point) => from[axis] + ((to[axis] - from[axis]) * step) / steps;
      finger.moveTo({ x: along('x'), y: along('y') });
    }
    finger.lift();
  }

  private attemptsOn({ path }: View): Attempt[] {
    // On Android a modal is a window of its own, which needs its own root view.
    const hasRoot = path.some(({ name }) => name === 'RNGestureHandlerRootView');
    if (this.app.device.platform === 'android' && !hasRoot) return [];
    return path.flatMap((view) =>
      [...this.handlers.values()]
        .filter(({ viewTag, config }) => viewTag === view.tag && config.enabled !== false)
        .map((handler) => ({ ...handler, view, state: STATE.undetermined })),
    );
  }
}

/** Whether a move has passed one of a pan's `activeOffset` or `failOffset` limits. */
const passes = (config: Bag, limit: string, { x, y }: Point) =>
  x < config[`${limit}XStart`] ||
  x > config[`${limit}XEnd`] ||
  y < config[`${limit}YStart`] ||
  y > config[`${limit}YEnd`];

function startsPan({ kind, config }: Handler, moved: Point): boolean {
  if (kind !== 'PanGestureHandler') return false;
  return Object.keys(config).some((name) => name.startsWith('activeOffset'))
    ? passes(config, 'activeOffset', moved)
    : Math.hypot(moved.x, moved.y) > (config.minDist ?? SLOP);
}

/** One touch. React hears of it until a gesture handler or a scroller takes it over. */
class Finger {
  private at: Point;
  private velocity: Point = { x: 0, y: 0 };
  private pan?: Attempt;
  private scroller?: View;

  constructor(
    private readonly app: App,
    private readonly target: View,
    private origin: Point,
    private readonly attempts: Attempt[],
  ) {
    this.at = origin;
    for (const attempt of attempts) this.change(attempt, STATE.began);
    this.tellReact('topTouchStart');
  }

  moveTo(point: Point): void {
    const step = { x: point.x - this.at.x, y: point.y - this.at.y };
    if (!step.x && !step.y) return;
    this.at = point;
    this.velocity = { x: (step.x * 1000) / FRAME_MS, y: (step.y * 1000) / FRAME_MS };
    if (this.pan) return this.tellHandler(this.pan, 'onGestureHandlerEvent');
    if (!this.scroller) return this.offerDrag();
    const axis = this.scroller.scrollAxis!;
    this.app.tree.scrollTo(this.scroller, this.scroller.scroll[axis] - step[axis]);
  }

  lift(): void {
    if (this.pan) return this.change(this.pan, STATE.ended);
    if (this.scroller) return;
    const tap = this.undecided.find(({ kind }) => kind === 'TapGestureHandler');
    if (tap) {
      this.takeOver(tap);
      return this.change(tap, STATE.ended);
    }
    for (const attempt of this.undecided) this.change(attempt, STATE.failed);
    this.tellReact('topTouchEnd');
    const { target } = this;
    if (target.isSwitch && !target.isDisabled)
      this.app.tree.fire(target, 'topChange', { value: !target.isChecked });
  }

  private get undecided(): Attempt[] {
    return this.attempts.filter(({ state }) => state === STATE.began);
  }

  private get moved(): Point {
    return { x: this.at.x - this.origin.x, y: this.at.y - this.origin.y };
  }

  private offerDrag(): void {
    const { moved } = this;
    for (const attempt of this.undecided) {
      const isTooFar = Math.hypot(moved.x, moved.y) > attempt.config.maxDist;
      if (isTooFar || passes(attempt.config, 'failOffset', moved))
        this.change(attempt, STATE.failed);
    }
    this.pan = this.undecided.find((attempt) => startsPan(attempt, moved));
    this.scroller = this.target.path.find(
      ({ scrollAxis, props }) =>
        scrollAxis && props.scrollEnabled !== false && Math.abs(moved[scrollAxis]) > SLOP,
    );
    if (this.pan || this.scroller) this.takeOver(this.pan);
  }

  private takeOver(winner?: Attempt): void {
    this.tellReact('topTouchCancel');
    // A pan counts its translation from where it started.
    this.origin = this.at;
    for (const attempt of this.undecided)
      this.change(attempt, attempt === winner ? STATE.active : STATE.cancelled);
  }

  private change(attempt: Attempt, state: number): void {
    const oldState = attempt.state;
    attempt.state = state;
    this.tellHandler(attempt, 'onGestureHandlerStateChange', { oldState });
  }

  private tellHandler({ tag, view, state, actionType }: Attempt, name: string, extra?: Bag): void {
    const { at, moved, velocity } = this;
    const event = {
      handlerTag: tag,
      state,
      numberOfPointers: 1,
      x: at.x - view.box.x,
      y: at.y - view.box.y,
      absoluteX: at.x,
      absoluteY: at.y,
      translationX: moved.x,
      translationY: moved.y,
      velocityX: velocity.x,
      velocityY: velocity.y,
      ...extra,
    };
    if (actionType === SENT_TO_WORKLET) this.app.worklets.sendEvent(view.tag, name, event);
    else this.app.emit(name, event);
  }

  private tellReact(type: string): void {
    const { at, target, app } = this;
    const touch = {
      identifier: 0,
      target: target.tag,
      pageX: at.x,
      pageY: at.y,
      locationX: at.x - target.box.x,
      locationY: at.y - target.box.y,
      timestamp: app.device.clock.now,
    };
    const touches = type === 'topTouchStart' ? [touch] : [];
    app.tree.fire(target, type, { ...touch, touches, changedTouches: [touch] });
  }
}
