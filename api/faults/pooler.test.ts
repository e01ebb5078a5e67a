import { expect, test } from 'vitest';

import { succeeded } from '../test/support/client';
import { startPgBouncer } from './proxies';
import { prepareSite, refusedWith, runCommand } from './server-process';
import { prepareTraffic } from './traffic';

test('behind stock PgBouncer in session mode, reactions count and a withdrawal spreads', async () => {
  const site = await prepareSite('postgres');
  const DATABASE_URL = await startPgBouncer(site.cluster.url, 'session');
  const writer = await site.startInstance({ DATABASE_URL });
  const other = await site.startInstance({ DATABASE_URL });
  const traffic = await prepareTraffic(writer);
  await traffic.runInto(async () => {}, 200);
  await traffic.expectNothingLost(other.url);

  const { id } = await writer.publish();
  const statusOnOther = async () => (await other.guest.get(`/topics/${id}`)).status;
  expect(await statusOnOther()).toBe(200);
  await succeeded((await writer.editor()).post(`/editor/topics/${id}/withdraw`));
  await expect.poll(statusOnOther, { timeout: 10_000 }).toBe(404);
  expect(await site.recount()).toEqual([]);
});

test('behind PgBouncer in transaction mode, the server refuses to start and says why', async () => {
  const site = await prepareSite('postgres');
  const DATABASE_URL = await startPgBouncer(site.cluster.url, 'transaction');
  expect(await runCommand(['serve'], { ...site.settings, DATABASE_URL })).toEqual(
    refusedWith('as behind a pooler in transaction mode. Set pool_mode = session'),
  );
});
