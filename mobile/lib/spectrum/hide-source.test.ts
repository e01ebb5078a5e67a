import { withoutSource } from './hide-source';

it.each([
  ['Fares | The Harbour Post', 'The Harbour Post', null, 'Fares | [source]'],
  ["So the Harbour Post's poll says", 'The Harbour Post', null, "So [source]'s poll says"],
  ['Transit Desk: cut the fares', 'Post', 'By Transit Desk', '[source]: cut the fares'],
  ['Reasonable, for this reason', 'Reason', '', 'Reasonable, for this reason'],
  ['From C++ (Weekly) today', 'C++ (Weekly)', null, 'From [source] today'],
  ['No source is typed yet', ' ', null, 'No source is typed yet'],
])('%s', (text, publication, byline, shown) => {
  expect(withoutSource(text, { publication, byline })).toBe(shown);
});
