import { setTimeout } from 'node:timers/promises';

import pg from 'pg';
import { expect, test } from 'vitest';

import { DATA_VERSION } from '../src/storage/database/migrations';
import { LEASE_MS } from '../src/storage/mail/outbox';
import { READERS_PER_TURN } from '../src/storage/notices/announcements';
import { codeIn, recipientsOf, stallRelay } from '../test/support/account-helpers';
import { apiClient, succeeded } from '../test/support/client';
import { validDraft } from '../test/support/drafts';
import { NEWSLETTER_SENDERS } from '../test/support/newsroom';
import { addSubscribersSql } from '../test/support/subscribers';
import { type Instance, prepareSite, type Site } from './server-process';
import { prepareTraffic } from './traffic';

async function threeInstances() {
  const site = await prepareSite('postgres');
  const instances = await Promise.all([
    site.startInstance(),
    site.startInstance(),
    site.startInstance(),
  ]);
  return { site, instances };
}

async function askDatabase(site: Site, query: string) {
  const client = new pg.Client(site.cluster.url);
  await client.connect();
  return (await client.query(query).finally(() => client.end())).rows;
}

async function subscribe(site: Site, instance: Instance, count: number) {
  const addresses = Array.from({ length: count }, (_, index) => `subscriber-${index}@example.org`);
  for (const address of addresses) {
    const reader = await instance.reader(address);
    await succeeded(reader.put('/settings', { newsletter: true }));
    const code = codeIn(await site.mailbox.next(address));
    await succeeded(reader.post('/newsletter/confirm', { code }));
  }
  return addresses.sort();
}

test('three instances started at once migrate once, publish once and mail each subscriber once', async () => {
  const { site, instances } = await threeInstances();
  const [first] = instances;
  expect(await askDatabase(site, 'select version from migrations')).toHaveLength(DATA_VERSION);

  const addresses = await subscribe(site, first, 30);
  const editor = await first.editor();
  const { id, title } = await succeeded(editor.post('/editor/topics', validDraft()));
  const publishAt = new Date(Date.now() + 5000);
  await succeeded(editor.post(`/editor/topics/${id}/schedule`, { publishAt }));

  // The minute job also runs at start, so all three find the topic due together.
  await Promise.all(instances.map((instance) => instance.signal('SIGTERM')));
  await setTimeout(Math.max(0, publishAt.getTime() - Date.now()));
  await Promise.all(instances.map((instance) => instance.start()));
  await Promise.all(addresses.map((address) => site.mailbox.next(address)));
  expect((await first.guest.get('/topics')).body.topics).toMatchObject([
    { id, publishAt: publishAt.toISOString() },
  ]);

  await Promise.all(instances.map((instance) => instance.signal('SIGTERM')));
  const newsletters = site.mailbox.messages.filter(({ subject }) => subject?.includes(title));
  expect(newsletters.map(({ recipient }) => recipient).sort()).toEqual(addresses);
});

test.for(['kept', 'dropped'])(
  'a change on one instance shows on the others, with connections %s',
  async (connections) => {
    const { site, instances } = await threeInstances();
    const [writer, ...others] = instances;
    const editor = await writer.editor();

    /** Fills the others' caches with `before`, makes the change, and waits for `after`. */
    async function expectToSpread(
      look: (url: string) => Promise<unknown>,
      change: () => Promise<unknown>,
      after: unknown,
    ) {
      const lookEverywhere = () => Promise.all(others.map(({ url }) => look(url)));
      expect(await lookEverywhere()).not.toContain(after);
      if (connections === 'dropped') {
        await askDatabase(
          site,
          `select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where backend_type = 'client backend' and pid <> pg_backend_pid()`,
        );
        await expect.poll(async () => (await writer.guest.get('/health')).status).toBe(200);
      }
      await change();
      await expect.poll(lookEverywhere, { timeout: 10_000 }).toEqual([after, after]);
    }

    const newest = async (url: string) =>
      (await apiClient(url).get('/topics')).body.topics?.[0]?.title ?? 'none';
    let topic;
    await expectToSpread(
      newest,
      async () => (topic = await writer.publish({ title: 'First' })),
      'First',
    );
    await expectToSpread(
      newest,
      () => succeeded(editor.put(`/editor/topics/${topic.id}`, { ...topic, title: 'Corrected' })),
      'Corrected',
    );
    await expectToSpread(
      newest,
      () => succeeded(editor.post(`/editor/topics/${topic.id}/withdraw`)),
      'none',
    );

    const endings = [
      (reader) => succeeded(reader.post('/auth/sign-out')),
      (reader) => succeeded(reader.delete('/me')),
      (reader) => writer.signInByLink(reader.user.email),
    ];
    for (const end of endings) {
      const reader = await writer.reader();
      await expectToSpread(
        async (url) => (await apiClient(url, reader.token).get('/me')).status,
        () => end(reader),
        401,
      );
    }
  },
);

test('killing one instance under load loses nothing', async () => {
  const { site, instances } = await threeInstances();
  const traffic = await prepareTraffic(instances[0]);
  for (const victim of instances) {
    await traffic.runInto(
      () => victim.signal('SIGKILL'),
      300,
      instances.map(({ url }) => url),
    );
    await traffic.expectNothingLost(instances.find((instance) => instance !== victim)!.url);
    await victim.start();
  }
  expect(await site.recount()).toEqual([]);
});

test("a slow sender keeps its messages, and a killed one's go out from another instance", async () => {
  const site = await prepareSite('postgres');
  const sender = await site.startInstance();
  const addresses = await subscribe(site, sender, 10);
  await sender.editor();

  const stuck: string[] = [];
  site.mailbox.behaviour.beforeAccepting = async ({ recipient }) => {
    if (stuck.length < NEWSLETTER_SENDERS) await new Promise(() => stuck.push(recipient));
  };
  const { title } = await sender.publish();
  await expect.poll(() => stuck).toHaveLength(NEWSLETTER_SENDERS);
  const survivor = await site.startInstance();
  const delivered = () => recipientsOf(site, title);
  const others = addresses.filter((address) => !stuck.includes(address));
  await expect.poll(delivered).toEqual(others);

  await setTimeout(LEASE_MS * 1.3);
  expect(delivered()).toEqual(others);

  await sender.signal('SIGKILL');
  await expect.poll(delivered).toEqual(addresses);
  await survivor.signal('SIGTERM');
  expect(await askDatabase(site, 'select id from outbox')).toEqual([]);
});

test('a kill between turns of queueing leaves each reader with one newsletter and one notice', async () => {
  const site = await prepareSite('postgres');
  const instance = await site.startInstance();
  const readers = 2 * READERS_PER_TURN + 1;
  const countIn = async (table: string) =>
    (
      await askDatabase(
        site,
        `select count(user_id)::int as rows, count(distinct user_id)::int as readers from ${table}`,
      )
    )[0];
  await askDatabase(site, addSubscribersSql(readers));
  await askDatabase(
    site,
    `create function take_long() returns trigger language plpgsql as
      'begin perform pg_sleep(3); return null; end';
    create trigger slow after insert on notices execute function take_long()`,
  );
  stallRelay(site, ({ subject }) => subject === 'In turns');
  await instance.publish({ title: 'In turns' });
  await expect.poll(() => countIn('outbox')).toMatchObject({ rows: READERS_PER_TURN });

  await instance.signal('SIGKILL');
  await Promise.all([instance.start(), site.startInstance()]);
  await expect
    .poll(() => askDatabase(site, 'select next_user_id from announcements'))
    .toEqual([{ next_user_id: null }]);
  expect(await countIn('outbox')).toEqual({ rows: readers, readers });
  expect(await countIn('notices')).toEqual({ rows: readers, readers });
});
