import { SECOND_EDITOR_EMAIL, succeeded } from '../../api/test/support/client';
import type { Newsroom } from '../../api/test/support/newsroom';
import { keysInOrder } from '../../api/test/support/reviews';
import { draftIn } from './editor';

/** A draft, a colleague, and the taps by which they would put its arguments in some order. */
export async function draftWithColleague(newsroom: Newsroom) {
  const draft = await draftIn(newsroom);
  const colleague = await newsroom.signInByLink(SECOND_EDITOR_EMAIL);

  async function tapsToOrder(numbers: number[]) {
    const [review] = (await succeeded(colleague.get('/editor/reviews'))).reviews;
    let unplaced = review.arguments.map(({ key }, at) => ({ key, letter: 'ABCD'[at] }));
    return (await keysInOrder(colleague, draft.topic.id, numbers)).flatMap((wanted) => {
      const at = unplaced.findIndex(({ key }) => key === wanted);
      const taps = Array<string>(at).fill(`Move Argument ${unplaced[at].letter} left`);
      unplaced = unplaced.toSpliced(at, 1);
      return taps;
    });
  }
  return { ...draft, colleague, tapsToOrder };
}
