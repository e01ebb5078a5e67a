import { refuseMail, STUCK_MAIL } from '../support/trouble';
import { expect, test } from './fixtures';
import { launchAs } from './steps';

test("the editors' list says why mail is stuck", async ({ phone, newsroom }) => {
  const editor = await newsroom.editor();
  await refuseMail(newsroom);
  await launchAs(phone, editor, '/editor');
  await expect(phone.getByText(STUCK_MAIL)).toBeVisible();
});
