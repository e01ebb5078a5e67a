import { expect, it } from 'vitest';

import { withoutSources } from './hide-sources';

it.each([
  ['The Harbour Post', 'Fares | The Harbour Post', 'Fares | [source]'],
  ['The Harbour Post', "So the Harbour Post's poll says", "So [source]'s poll says"],
  ['The Harbour Post', 'Fares are too high, the Post finds', 'Fares are too high, [source] finds'],
  ['C++ (Weekly)', 'From C++ (Weekly) today', 'From [source] today'],
  ['USA TODAY', 'A USA Today poll', 'A [source] poll'],
  ['BBC News', 'On Sunday BBC crews left', 'On Sunday [source] crews left'],
  ['Reuters', 'Reuters and others agree', '[source] and others agree'],
  ['The Hill', 'Last week, The Hill had the details', 'Last week, [source] had the details'],
  ['The Hill', 'The Hill reported a deal', '[source] reported a deal'],
  ['The Federalist', 'Heard on The Federalist Hour', 'Heard on [source] Hour'],
  ['Time', 'Time argues for a pause', '[source] argues for a pause'],
  ['Time', 'The cover of Time shows it', 'The cover of [source] shows it'],
  ['Time', 'Keep the Rule - TIME', 'Keep the Rule - [source]'],
  [
    'The Wall Street Journal',
    'A WSJ poll, in the WSJ’s words',
    'A [source] poll, in [source]’s words',
  ],
  ['The New York Times Opinion', 'Fares | NYT', 'Fares | [source]'],
  ['LA Times', 'An LAT poll', 'An [source] poll'],
  ['Financial Times', 'Fares are up, the FT finds', 'Fares are up, [source] finds'],
  ['Associated Press', 'AP reported a deal', '[source] reported a deal'],
  ["Harper's", 'An essay in Harper’s', 'An essay in [source]'],
])('hides the publication %s in "%s"', (publication, text, shown) => {
  expect(withoutSources(text, [{ publication }])).toBe(shown);
});

it.each([
  ['Jane Doe and John Roe', 'Jane Doe argues. Roe adds', '[source] argues. [source] adds'],
  [
    'Jane Doe & John Roe',
    'But Roe is unsure, like Ms Doe',
    'But [source] is unsure, like Ms [source]',
  ],
  ['Maria Vance, senior columnist', 'Maria Vance wants a vote', '[source] wants a vote'],
  ['SAM ORTEGA', 'Sam Ortega: Keep the rule', '[source]: Keep the rule'],
  ['By Transit Desk', 'Transit Desk: cut the fares', '[source]: cut the fares'],
  ['Dr. Élise Ménard', 'ÉLISE MÉNARD: non', '[source]: non'],
  ['Ann Price', 'Price warns of a glut', '[source] warns of a glut'],
])('hides the byline %s in "%s"', (byline, text, shown) => {
  expect(withoutSources(text, [{ publication: 'Gazette', byline }])).toBe(shown);
});

it.each([
  ['The Hill', null, 'Capitol Hill must act'],
  ['The Hill', null, 'Capitol Hill says no, and few on the Hill care, Judge Cahill said'],
  ['Time', null, 'Time is running out'],
  ['TIME', null, 'It is late. Time is short, this time'],
  ['Time', null, 'Congress Is Out of Time'],
  ['Reason', '', 'Reasonable, for this reason'],
  ['The South African', null, 'So the South African army held a former South African President'],
  ['New York Magazine', null, 'New York needs homes'],
  ['Vice', null, 'She told Vice President Roe'],
  ['National Review', null, 'National review of policing is due'],
  ['The Harbour Post', null, 'Save the Post Office'],
  ['Gazette', 'Maria Vance, Senior Columnist', 'Columnist or not, Senator Tom Vance disagrees'],
  ['Gazette', 'John Roe', 'Roe v. Wade fell'],
  ['Gazette', 'Ann White', 'The White House says no'],
  ['The Daily Caller', null, 'The DC council says no'],
  ['Associated Press', null, 'Schools drop AP classes'],
  ['Boston Evening Transcript', null, 'Bet on trains, a safe bet'],
  [' ', null, 'No source is typed yet'],
])('with %s and %s, leaves "%s" alone', (publication, byline, text) => {
  expect(withoutSources(text, [{ publication, byline }])).toBe(text);
});

it("hides another of the topic's sources", () => {
  const sources = [{ publication: 'Harbour' }, { publication: 'Harbour Review' }];
  expect(withoutSources('She answers a piece in Harbour Review', sources)).toBe(
    'She answers a piece in [source]',
  );
});
