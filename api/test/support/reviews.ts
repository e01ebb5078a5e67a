import { type Person, succeeded } from './client';

/** The keys that wait for this editor, by the numbers that `validDraft` writes into its bullets. */
export async function keysInOrder(editor: Person, topicId: string, numbers = [1, 2, 3, 4]) {
  const { reviews } = await succeeded(editor.get('/editor/reviews'));
  const waiting = reviews.find((review) => review.topicId === topicId).arguments;
  return numbers.map(
    (number) => waiting.find(({ bullets }) => bullets.join().includes(`argument ${number}`)).key,
  );
}

export async function placeAs(editor: Person, topicId: string, numbers?: number[]) {
  const order = await keysInOrder(editor, topicId, numbers);
  return succeeded(editor.post(`/editor/topics/${topicId}/placement`, { order }));
}
