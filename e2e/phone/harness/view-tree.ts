import type { Device } from './device';
import { affectsLayout, layOut } from './layout';
import { type Bag, type Callback, copyInto, withDefaults } from './runtime';
import { type Box, centreOf, type Point, View } from './view';

/** React's handle on one revision of a view. Reanimated copies it, so it holds only the tag. */
type ShadowNode = { tag: number };
type Revision = { view: View; props: Bag; children: ShadowNode[] };

const sides = ({ x, y, width, height }: Box) => [x, y, width, height];

/** The native half of React Native's renderer: it mounts what React commits, and lays it out. */
export class ViewTree {
  focused?: View;
  private readonly root = new View(0, 'Root', {});
  private readonly revisions = new WeakMap<ShadowNode, Revision>();
  private readonly views = new Map<number, View>();
  private readonly reported = new WeakMap<View, Bag>();
  private committed: ShadowNode[] = [];
  private isStale = false;
  private dispatch: Callback = () => {};

  constructor(
    private readonly runtime: Bag,
    private readonly device: Device,
  ) {
    const clone = (node: ShadowNode, changes?: Bag, children?: ShadowNode[]) => {
      const last = this.revisions.get(node)!;
      const props = changes ? { ...last.props, ...changes } : last.props;
      return this.shadowNode({ view: last.view, props, children: children ?? [...last.children] });
    };
    runtime.nativeFabricUIManager = withDefaults({
      createNode: (...[tag, name, , props, fiber]: [number, string, number, Bag | null, Bag]) => {
        const view = new View(tag, name.replace(/^RCT/, ''), fiber);
        this.views.set(tag, view);
        return this.shadowNode({ view, props: props ?? {}, children: [] });
      },
      cloneNodeWithNewProps: clone,
      cloneNodeWithNewChildren: (node: ShadowNode) => clone(node, undefined, []),
      cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Bag) => clone(node, props, []),
      appendChild: (node: ShadowNode, child: ShadowNode) =>
        this.revisions.get(node)!.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set: ShadowNode[], child: ShadowNode) => set.push(child),
      completeRoot: (_root: number, set: ShadowNode[]) => {
        this.committed = set;
        this.invalidate();
      },
      registerEventHandler: (dispatch: Callback) => (this.dispatch = dispatch),
      dispatchCommand: ({ tag }: ShadowNode, command: string, args: any[]) =>
        device.clock.after(0, () => this.obey(this.views.get(tag)!, command, args)),
      unstable_DiscreteEventPriority: 1,
      unstable_ContinuousEventPriority: 2,
      unstable_IdleEventPriority: 3,
      ...this.measuring,
    });
  }

  /** The calls behind a ref's `measure` and its like. */
  get measuring(): Bag {
    const laidOut = ({ tag }: ShadowNode) => {
      this.refresh();
      return this.views.get(tag)!;
    };
    return {
      getBoundingClientRect: (node: ShadowNode) => sides(laidOut(node).box),
      measureInWindow: (node: ShadowNode, done: Callback) => done(...sides(laidOut(node).box)),
      measure(node: ShadowNode, done: Callback) {
        const { frame, box } = laidOut(node);
        done(...sides(frame), box.x, box.y);
      },
      measureLayout(node: ShadowNode, outer: ShadowNode, _failed: Callback, done: Callback) {
        const { path, frame } = laidOut(node);
        const between = path.slice(0, path.indexOf(laidOut(outer)));
        const along = (axis: keyof Point) =>
          between.reduce((sum, view) => sum + view.frame[axis], 0);
        done(along('x'), along('y'), frame.width, frame.height);
      },
    };
  }

  /** The window that takes touches: the topmost modal, or else the app's own. */
  get window(): View {
    this.refresh();
    return this.modals.at(-1) ?? this.root;
  }

  fire(view: View, type: string, event: Bag = {}): void {
    this.dispatch(view.fiber, type, copyInto(this.runtime, { target: view.tag, ...event }));
  }

  animate(tag: number, styles: Bag): void {
    const view = this.views.get(tag)!;
    view.animated = { ...view.animated, ...styles };
    view.props = { ...view.props, ...styles };
    if (Object.keys(styles).some(affectsLayout)) this.invalidate();
  }

  focus(view?: View): void {
    const last = this.focused;
    if (last === view) return;
    this.focused = view;
    if (last) this.fire(last, 'topBlur');
    if (view) this.fire(view, 'topFocus');
  }

  scrollTo(scroller: View, offset: number): void {
    const axis = scroller.scrollAxis!;
    const length = axis === 'x' ? 'width' : 'height';
    const content = scroller.children.at(-1)!.frame;
    const reached = Math.max(0, Math.min(offset, content[length] - scroller.frame[length]));
    if (reached === scroller.scroll[axis]) return;
    scroller.scroll[axis] = reached;
    this.fire(scroller, 'topScroll', {
      contentOffset: scroller.scroll,
      contentSize: content,
      layoutMeasurement: scroller.frame,
      zoomScale: 1,
    });
  }

  /** Brings the view as near the middle of its scrollers as they go. */
  scrollIntoView(view: View): void {
    for (const outer of view.path.slice(1)) {
      const axis = outer.scrollAxis;
      if (!axis || outer.props.scrollEnabled === false) continue;
      this.scrollTo(
        outer,
        outer.scroll[axis] + centreOf(view.box)[axis] - centreOf(outer.box)[axis],
      );
    }
  }

  private get modals(): View[] {
    return this.root.descendants().filter((view) => view.isModal && view.props.visible !== false);
  }

  private shadowNode(revision: Revision): ShadowNode {
    const node = Object.assign(new this.runtime.Object(), { tag: revision.view.tag });
    this.revisions.set(node, revision);
    return node;
  }

  private obey(view: View, command: string, [x, y]: any[]): void {
    this.refresh();
    if (command === 'focus' && view.isTextInput) this.focus(view);
    if (command === 'blur' && view === this.focused) this.focus(undefined);
    if (command === 'scrollTo') this.scrollTo(view, view.scrollAxis === 'x' ? x : y);
    if (command === 'scrollToEnd') this.scrollTo(view, Infinity);
  }

  private invalidate(): void {
    if (!this.isStale) this.device.clock.after(1, () => this.reportChanges());
    this.isStale = true;
  }

  private refresh(): void {
    if (!this.isStale) return;
    this.isStale = false;
    this.mount(this.root, this.committed);
    const { width, height, fontScale } = this.device.screen;
    layOut(this.root, { width, height, fontScale });
  }

  private mount(parent: View, nodes: ShadowNode[]): void {
    parent.children = nodes.map((node) => {
      const { view, props, children } = this.revisions.get(node)!;
      view.parent = parent;
      view.props = view.animated ? { ...props, ...view.animated } : props;
      this.mount(view, children);
      return view;
    });
  }

  private reportChanges(): void {
    this.refresh();
    const { screen, platform } = this.device;
    for (const view of this.root.descendants()) {
      if (view.props.onLayout) this.reportOnce(view, 'topLayout', { layout: view.frame });
      if (view.name === 'RNCSafeAreaProvider') {
        this.reportOnce(view, 'topInsetsChange', { insets: screen.insets, frame: this.root.frame });
      }
      if (view.isModal)
        this.reportOnce(view, view.props.visible === false ? 'topDismiss' : 'topShow', {});
    }
    const presenters = this.modals.map(({ parent }) => parent!.path.at(-1));
    if (platform === 'ios' && new Set(presenters).size < presenters.length) {
      throw new Error('iOS shows a second modal only when it is inside the first.');
    }
  }

  private reportOnce(view: View, type: string, event: Bag): void {
    const last = this.reported.get(view) ?? {};
    const subject = type === 'topLayout' ? 'layout' : 'state';
    const news = JSON.stringify([type, event]);
    if (last[subject] === news) return;
    this.reported.set(view, { ...last, [subject]: news });
    this.fire(view, type, event);
  }
}
