import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { PASSWORD } from '../support/client';
import { react } from '../support/crowd';
import { sharedNewsroom } from '../support/shared-newsroom';

const newsroom = await sharedNewsroom();

test('logs are JSON, and hold no reaction, search term, address or token, even when a query fails', async () => {
  const [opinion] = (await newsroom.publish()).opinions;
  const reader = await newsroom.reader('private-person@example.org');
  const link = new URL(await newsroom.signInLink(reader.user.email));
  await fetch(link);
  await reader.get('/topics/search?q=xylophone');
  await react(reader, opinion, 'strong_oppose');

  // The database's error for this quotes the row that it refused.
  await newsroom.services.storage.db.execute(
    sql`alter table reactions add check (choice <> 'disagree')`,
  );
  expect((await react(reader, opinion, 'disagree')).status).toBe(500);

  expect(newsroom.logLines.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ route: '/api/v1/opinions/:id/reaction', status: 200 }),
      expect.objectContaining({ error: expect.objectContaining({ code: '23514' }) }),
    ]),
  );
  const secrets = [
    'private-person',
    PASSWORD,
    reader.token,
    reader.user.id,
    link.searchParams.get('token')!,
    'xylophone',
    'strong_oppose',
    'disagree',
    opinion.id,
    '2001:db8',
  ];
  expect(secrets.filter((secret) => newsroom.logLines.join().includes(secret))).toEqual([]);
});
