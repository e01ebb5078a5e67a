import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { POSITIONS } from '@opinion-spectrum/contract';

let made = 0;

/** A publishable draft with four facts, whose texts name their position. */
export function validDraft(changes = {}) {
  made += 1;
  return {
    title: `Test debate ${made}`,
    category: 'Politics',
    summary: 'The council will vote on the plan next month.',
    facts: ['first', 'second', 'third', 'fourth'].map((nth) => ({
      text: `This is the ${nth} fact.`,
    })),
    opinions: POSITIONS.map((position) => ({
      position,
      url: `https://example.org/${made}/${position}`,
      headline: `Headline ${position}`,
      publication: `Publication ${position}`,
      byline: `Desk ${position}`,
      bullets: ['A', 'B', 'C'].map((letter) => `Point ${letter} of argument ${position}.`),
    })),
    ...changes,
  };
}

/** A folder of real feeds and news text, which the project does not ship. Tests that need it skip without it. */
export const REAL_DATA_DIR = process.env.REAL_DATA_DIR;

export const readRealData = (name: string) =>
  JSON.parse(readFileSync(join(REAL_DATA_DIR!, name), 'utf8'));
