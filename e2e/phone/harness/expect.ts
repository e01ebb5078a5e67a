import { expect as base, type ExpectMatcherState } from '@playwright/test';

import { hitTest } from './hit-test';
import { isCutOff } from './layout';
import { equals, includes, type Locator, whyUnreachable, type Wording } from './locator';
import type { Phone } from './phone';
import { type Box, centreOf, holds, type View } from './view';

const CONTROLS = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'textbox'];

/** With a point to spare for rounding. */
const encloses = (outer: Box, { x, y, width, height }: Box) =>
  holds(outer, { x: x + 1, y: y + 1 }) && holds(outer, { x: x + width - 1, y: y + height - 1 });

function isInView({ app, safeArea }: Phone, view: View): boolean {
  const frames = [
    safeArea,
    ...view.path.filter(({ scrollAxis }) => scrollAxis).map(({ box }) => box),
  ];
  const onTop = hitTest(app.tree.window, centreOf(view.box));
  const takesNoTouch = view.path.some(({ props }) => props.pointerEvents === 'none');
  const isUncovered =
    takesNoTouch || (!!onTop && (onTop.path.includes(view) || view.path.includes(onTop)));
  return isUncovered && frames.every((frame) => encloses(frame, view.box));
}

function unusableControls(phone: Phone): string[] {
  const { tree } = phone.app;
  const views = tree.window.descendants(({ isAriaHidden }) => !isAriaHidden);
  const scrolled = views.flatMap((view) =>
    view.scrollAxis ? [{ view, offset: view.scroll[view.scrollAxis] }] : [],
  );
  const controls = views.filter(
    ({ role, isDisabled }) => CONTROLS.includes(role ?? '') && !isDisabled,
  );
  const problems = controls.flatMap((view) => {
    const unreachable = whyUnreachable(phone, view);
    if (view.path.some(({ scrollAxis }) => scrollAxis === 'x')) tree.scrollIntoView(view);
    const { x, width } = view.box;
    return [
      unreachable,
      (x < -1 || x + width > phone.safeArea.width + 1) && 'runs off the side of the screen',
      view.descendants().some((inner) => inner.text === view.label && isCutOff(inner)) &&
        'has its label cut off',
    ].flatMap((problem) =>
      problem ? `${view.role} "${view.label ?? view.text}" ${problem}.` : [],
    );
  });
  for (const { view, offset } of scrolled) {
    tree.scrollTo(view, offset);
    const isOutermost = !view.path.slice(1).some(({ scrollAxis }) => scrollAxis);
    if (isOutermost && !encloses(tree.window.box, view.box))
      problems.push('A scroller runs off the screen.');
  }
  return controls.length > 0 ? problems : ['The screen has no control.'];
}

async function eventually(
  { isNot }: ExpectMatcherState,
  locator: Locator,
  wanted: string,
  test: (views: View[]) => boolean,
) {
  const { phone, description } = locator;
  const problem = await phone.retry(() => {
    const views = locator.views();
    if (test(views) !== isNot) return undefined;
    return `Expected ${description} ${isNot ? 'not ' : ''}to ${wanted}. It has ${views.length} matches.`;
  });
  return { pass: !problem !== isNot, message: () => phone.explain(problem ?? '') };
}

const one = (test: (view: View) => boolean) => (views: View[]) =>
  views.length === 1 && test(views[0]!);

/** Playwright's `expect`, with matchers that wait in the phone's time. */
export const expect = base.extend({
  /** It is on the current screen, though perhaps only after scrolling. */
  toBeVisible(locator: Locator) {
    return eventually(this, locator, 'be visible', (views) =>
      views.some(
        ({ frame, path }) => frame.height > 0 && path.every(({ props }) => props.opacity !== 0),
      ),
    );
  },
  /** The whole of it is in the safe area without scrolling, and nothing lies over its middle. */
  toBeInViewport(locator: Locator) {
    return eventually(
      this,
      locator,
      'be in view',
      one((view) => isInView(locator.phone, view)),
    );
  },
  toHaveCount(locator: Locator, count: number) {
    return eventually(this, locator, `have ${count} matches`, ({ length }) => length === count);
  },
  /** A list gives the whole text of each match, in order. */
  toHaveText(locator: Locator, wanted: Wording | Wording[]) {
    const texts = [wanted].flat();
    return eventually(
      this,
      locator,
      `read "${texts.join('", "')}"`,
      (views) =>
        views.length === texts.length && views.every(({ text }, at) => equals(text, texts[at]!)),
    );
  },
  toContainText(locator: Locator, wanted: Wording) {
    return eventually(
      this,
      locator,
      `contain "${wanted}"`,
      one(({ text }) => includes(text, wanted)),
    );
  },
  /** A field's text, or a slider's number. */
  toHaveValue(locator: Locator, wanted: string | number) {
    return eventually(
      this,
      locator,
      `have the value "${wanted}"`,
      one(({ value }) => value === wanted),
    );
  },
  /** Checked, selected or switched on. */
  toBeChecked(locator: Locator) {
    return eventually(this, locator, 'be checked', (views) =>
      views.length === 1 ? views[0]!.isChecked : this.isNot,
    );
  },
  toBeDisabled(locator: Locator) {
    return eventually(this, locator, 'be disabled', (views) =>
      views.length === 1 ? views[0]!.isDisabled : this.isNot,
    );
  },
  /** A finger can reach every control of the screen or sheet, and each fits. */
  async toBeUsable(phone: Phone) {
    await phone.settle();
    const problems = unusableControls(phone);
    return { pass: problems.length === 0, message: () => phone.explain(problems.join('\n')) };
  },
});
