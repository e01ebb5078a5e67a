import { succeeded } from '../../api/test/support/client';
import { openFeedSite, rss } from '../../api/test/support/feed-site';
import type { Newsroom } from '../../api/test/support/newsroom';

export const MOST_TAPS = 20;
export const MOST_SCREENS = 4;

export const RENT_STORY = [
  ['Sample Courier', 'The council rent cap keeps tenants housed'],
  ['Sample Herald', 'A council rent cap needs new homes for tenants'],
  ['Sample Tribune', 'The council rent cap will hurt tenants'],
  ['Sample Gazette', 'Scrap the council rent cap, for tenants'],
].map(([publication, headline]) => ({ publication: publication!, headline: headline! }));

export const EXCERPT = 'The council votes on a rent cap for tenants next week.';

/** What an editor types after the title, with Return after each. */
export const TYPED_TEXTS = [
  'The council votes next week.',
  ...[1, 2, 3].map((number) => `Fact number ${number}.`),
  ...[1, 2, 3, 4].flatMap((number) =>
    [...'ABC'].map((point) => `Point ${point} of case ${number}.`),
  ),
];

/** Four outlets that cover one debate today, one of which has a stray article too. */
export async function addRentStory(newsroom: Newsroom) {
  const editor = await newsroom.editor();
  const site = await openFeedSite();
  const date = newsroom.now().toUTCString();
  for (const [at, { publication, headline }] of RENT_STORY.entries()) {
    const stray = at === 0 ? [{ title: 'Let the club pay for its stadium', date }] : [];
    const feed = rss([...stray, { title: headline, snippet: EXCERPT, date }], publication);
    await succeeded(editor.post('/editor/sources', { url: site.serve(`/${at}`, feed) }));
  }
  site.close();
  return editor;
}
