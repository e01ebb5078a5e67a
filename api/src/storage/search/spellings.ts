import { sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { statement } from '../database/statement';

/** A shorter word is one letter from too many others, and a number is taken as typed. */
const CORRECTED = /^\p{L}{5,30}$/u;
const STORED = /^\p{L}{4,30}$/u;

/** The word once for each of its letters, with `text` in that letter's place. */
function replacingEach(word: string, text: (letter: string) => string): string[] {
  return [...word].map((letter, at, letters) => letters.with(at, text(letter)).join(''));
}

/** "tax" is stored under "tax", "_ax", "t_x" and "ta_". */
const patternsOf = (word: string): string[] => [word, ...replacingEach(word, () => '_')];

/** What was meant, if a letter of this word is wrong, extra, missing or swapped with the next. */
function patternsNear(word: string): string[] {
  const swaps = [...word].map((letter, at, letters) =>
    letters.toSpliced(at, 2, letters[at + 1] ?? '', letter).join(''),
  );
  return [
    ...replacingEach(word, () => '_'),
    ...replacingEach(word, () => ''),
    `_${word}`,
    ...replacingEach(word, (letter) => `${letter}_`),
    ...swaps,
  ];
}

export async function storeSpellings(db: Db, words: string[]): Promise<void> {
  // Sorted, so that two instances that add the same words cannot deadlock.
  const sorted = [...new Set(words)].filter((word) => STORED.test(word)).sort();
  const rows = JSON.stringify(sorted.map((word) => ({ word, patterns: patternsOf(word) })));
  await db.execute(sql`
    insert into spellings select * from json_populate_recordset(null::spellings, ${rows}::text::json)
    on conflict do nothing`);
}

// The subquery hides the list's length: for a long one, PostgreSQL would read every word.
const readSpellings = statement<{ patterns: string[] }, { word: string }>(
  'read_spellings',
  sql`select word from spellings where patterns && (select ${sql.placeholder('patterns')}::text[])`,
);

/** For each typed word, the stored words that are at most one letter away. */
export async function nearSpellings(db: Db, typed: string[]): Promise<Map<string, string[]>> {
  const words = typed.filter((word) => CORRECTED.test(word));
  if (words.length === 0) return new Map();
  const rows = await readSpellings(db, { patterns: words.flatMap(patternsNear) });
  const stored = rows.map(({ word }) => word);
  return new Map(
    words.map((word) => {
      const near = new Set(patternsNear(word));
      return [word, stored.filter((other) => patternsOf(other).some((one) => near.has(one)))];
    }),
  );
}
