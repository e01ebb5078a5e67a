import { randomUUID } from 'node:crypto';

import { succeeded } from './client';
import type { Newsroom } from './newsroom';

/** Signed-in readers, without the cost of hashing passwords or sending mail. */
export function readersOf(newsroom: Newsroom, count: number) {
  return Promise.all(
    Array.from({ length: count }, async () =>
      newsroom.withSession(
        await newsroom.services.accounts.openSession(`${randomUUID()}@example.org`),
      ),
    ),
  );
}

export function react(reader, opinion, choice: string, chosenAt?: Date) {
  return reader.put(`/opinions/${opinion.id}/reaction`, { choice, chosenAt });
}

/** Gives the topic's opinions these reactions, from position 1 on. A null skips one. */
export async function reactAcross(reader, topic, choices: (string | null)[]) {
  for (const [index, choice] of choices.entries()) {
    const opinion = topic.opinions.find(({ position }) => position === index + 1);
    if (choice) await succeeded(react(reader, opinion, choice));
  }
}
