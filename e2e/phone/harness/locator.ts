import { hitTest } from './hit-test';
import type { Phone } from './phone';
import type { Bag } from './runtime';
import { type Box, centreOf, holds, type Point, type View } from './view';

export type Wording = string | RegExp;
export type Drag = { dx?: number; dy?: number; durationMs?: number };

export const equals = (text: string | undefined, wanted: Wording) =>
  text !== undefined && (typeof wanted === 'string' ? text === wanted : wanted.test(text));
export const includes = (text: string, wanted: Wording) =>
  typeof wanted === 'string' ? text.includes(wanted) : wanted.test(text);

/** Finds views as a screen reader would: in the top window, and passing over what is `aria-hidden`. */
export abstract class Finder {
  abstract readonly phone: Phone;
  abstract readonly description: string;
  /** The matches at this moment. */
  abstract views(): View[];

  /** A name given as a string must be the whole name. `checked` also matches what is selected. */
  getByRole(role: string, { name, checked }: { name?: Wording; checked?: boolean } = {}): Locator {
    return this.find(
      name ? `${role} "${name}"` : role,
      (view) =>
        view.role === role &&
        (name === undefined || equals(view.label ?? view.text, name)) &&
        (checked === undefined || view.isChecked === checked),
    );
  }

  getByLabel(label: Wording): Locator {
    return this.find(`label "${label}"`, (view) => equals(view.label, label));
  }

  /** A string may be part of the text. */
  getByText(text: Wording): Locator {
    return this.find(`text "${text}"`, (view) => view.name === 'Text' && includes(view.text, text));
  }

  /** Also finds what is `aria-hidden`. */
  getByTestId(id: string): Locator {
    return this.find(`test id "${id}"`, ({ props }) => props.testID === id, true);
  }

  button(name: Wording): Locator {
    return this.getByRole('button', { name });
  }

  private find(what: string, matches: (view: View) => boolean, seesHidden = false): Locator {
    return new Locator(this.phone, `${this.description} > ${what}`, () => {
      const inside = this.views().flatMap((view) =>
        view.descendants((inner) => seesHidden || !inner.isAriaHidden),
      );
      return [...new Set(inside.filter(matches))];
    });
  }
}

/** Each action waits until exactly one view matches and a finger can reach it. */
export class Locator extends Finder {
  constructor(
    readonly phone: Phone,
    readonly description: string,
    readonly views: () => View[],
  ) {
    super();
  }

  /** A negative index counts from the end. */
  nth(index: number): Locator {
    return new Locator(this.phone, `${this.description} [${index}]`, () =>
      this.views().slice(index, index + 1 || undefined),
    );
  }

  first(): Locator {
    return this.nth(0);
  }

  filter({ hasText }: { hasText: Wording }): Locator {
    return new Locator(this.phone, `${this.description} with "${hasText}"`, () =>
      this.views().filter(({ text }) => includes(text, hasText)),
    );
  }

  /** The one match, once `problemWith` finds nothing wrong with it. */
  async view(problemWith?: (view: View) => string | undefined): Promise<View> {
    const problem = await this.phone.retry(() => {
      const views = this.views();
      return views.length === 1 ? problemWith?.(views[0]!) : `has ${views.length} matches`;
    });
    if (problem) throw new Error(this.phone.explain(`${this.description} ${problem}.`));
    return this.views()[0]!;
  }

  async boundingBox(): Promise<Box> {
    return (await this.view()).box;
  }

  async textContent(): Promise<string> {
    return (await this.view()).text;
  }

  async scrollIntoView(): Promise<void> {
    this.phone.app.tree.scrollIntoView(await this.view());
    await this.phone.settle();
  }

  async tap(): Promise<void> {
    await this.phone.tapAt(await this.reach());
  }

  /** Drags from the view's middle. */
  async drag(drag: Drag): Promise<void> {
    await this.phone.swipe({ from: await this.reach(), ...drag });
  }

  /** Taps a text field and replaces its text, as a paste would. */
  async fill(typed: string): Promise<void> {
    await this.tap();
    const { tree } = this.phone.app;
    const field = await this.view((view) =>
      view === tree.focused ? undefined : 'did not take the focus',
    );
    const text = typed.slice(0, field.props.maxLength ?? undefined);
    tree.fire(field, 'topChange', {
      text,
      eventCount: (field.props.mostRecentEventCount ?? 0) + 1,
    });
    await this.phone.settle();
  }

  /** Presses the keyboard's return key in a text field. */
  async submit(): Promise<void> {
    await this.send('topSubmitEditing', ({ value }) => ({ text: value }));
  }

  /** Chooses an item of the system's picker. */
  async selectOption(label: string): Promise<void> {
    await this.send(this.phone.platform === 'ios' ? 'topChange' : 'topSelect', ({ props }) => {
      const index = props.items.findIndex((item: Bag) => item.label === label);
      if (index < 0) throw new Error(`${this.description} offers no "${label}".`);
      return { position: index, newIndex: index, newValue: props.items[index].value };
    });
  }

  /** What a screen reader's gesture sends, such as `increment`. */
  async accessibilityAction(actionName: string): Promise<void> {
    await this.send('topAccessibilityAction', () => ({ actionName }));
  }

  /** Sends the event of a control that the system draws, once a finger can reach the control. */
  async send(type: string, eventFor: (view: View) => Bag): Promise<void> {
    await this.reach();
    const view = await this.view();
    this.phone.app.tree.fire(view, type, eventFor(view));
    await this.phone.settle();
  }

  private async reach(): Promise<Point> {
    const { box } = await this.view((view) =>
      view.isDisabled ? 'is disabled' : whyUnreachable(this.phone, view),
    );
    return centreOf(box);
  }
}

/** Why a finger on the view's middle would miss it, even after scrolling. */
export function whyUnreachable({ app, safeArea }: Phone, view: View): string | undefined {
  function obstacle() {
    const point = centreOf(view.box);
    if (!holds(safeArea, point)) return 'is outside the safe area';
    const touched = hitTest(app.tree.window, point);
    if (touched?.path.includes(view)) return undefined;
    return `is covered by ${touched?.label ?? touched?.name} at ${JSON.stringify(touched?.box)}`;
  }
  if (!obstacle()) return undefined;
  app.tree.scrollIntoView(view);
  return obstacle();
}
