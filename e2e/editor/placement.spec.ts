import { validDraft } from '../../api/test/support/drafts';
import { expectAccessible } from '../support/accessibility';
import { button, openAs } from '../support/accounts';
import { LAPTOP } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { swipe } from '../support/gestures';

for (const by of ['touch', 'mouse'] as const) {
  test.describe(`by ${by}`, () => {
    if (by === 'mouse') test.use(LAPTOP);

    test('an editor orders the arguments blind, and the form takes that order', async ({
      page,
      newsroom,
    }) => {
      const editor = await newsroom.editor();
      const { id } = (await editor.post('/editor/topics', validDraft())).body;
      await openAs(page, editor, `/editor/${id}`);
      await button(page, 'Open the blind board').click();

      const board = page.getByRole('dialog', { name: 'Blind placement' });
      const argument = (letter: string) => board.getByRole('group', { name: `Argument ${letter}` });
      await expect(board.getByRole('listitem')).toHaveCount(12);
      expect(await board.innerHTML()).not.toMatch(/Headline|Publication|Desk|example\.org/);
      if (by === 'touch') await expectAccessible(page);

      const tile = (letter: string) => board.getByTestId(`letter-${letter}`);
      const dx = (await tile('D').boundingBox())!.x - (await tile('A').boundingBox())!.x;
      await swipe(page, { by, from: tile('A'), dx, ms: 2000 });
      await expect(argument('A').getByText('Right', { exact: true })).toBeVisible();
      await button(page, 'Move Argument C left').click();
      await expect(argument('C').getByText('Left', { exact: true })).toBeVisible();

      const leftToRight = [];
      for (const letter of ['C', 'B', 'D', 'A']) {
        leftToRight.push(
          `Publication ${/argument (\d)/.exec(await argument(letter).innerText())![1]}`,
        );
      }
      await button(page, 'Place and reveal sources').dblclick();
      await expect(argument('C')).toContainText(leftToRight[0]);
      await button(page, 'Done').click();
      await expect(page).not.toHaveTitle(/Blind placement/);
      await button(page, 'Save draft').click();

      const saved = async () =>
        (await editor.get(`/editor/topics/${id}`)).body.opinions
          .sort((one, other) => one.position - other.position)
          .map(({ publication }) => publication);
      await expect.poll(saved).toEqual(leftToRight);
    });
  });
}
