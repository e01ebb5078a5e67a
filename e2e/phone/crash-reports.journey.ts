import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';

import { topicPath } from '@opinion-spectrum/contract';

import { BUILT_FOR, exportedApp } from '../../scripts/phone-bundles';
import { expect, test } from './fixtures';
import { heading, launchAs } from './steps';

test('a report from the release bundle leads to its line of source, and holds nothing of the reader', async ({
  phone,
  newsroom,
}) => {
  const topic = await newsroom.publish();
  const reader = await newsroom.reader();
  phone.device.extra.sentryDsn = `https://key@${new URL(BUILT_FOR).host}/1`;
  phone.network.route(/\/envelope\//, () => Response.json({}));
  phone.network.route(/^GET .*\/topics/, async (send) => {
    const answer = await (await send()).text();
    return Response.json(JSON.parse(answer, (key, value) => (key === 'facts' ? {} : value)));
  });

  await launchAs(phone, reader, topicPath(topic.id));
  await expect(heading(phone, 'Something went wrong')).toBeVisible();
  await phone.settle();
  const reports = phone.network.calls.filter(({ url }) => url.includes('/envelope/'));
  expect(reports).toHaveLength(1);
  const envelope = reports[0]!.body!;
  for (const secret of [
    reader.token,
    reader.user.email,
    reader.user.id,
    topic.id,
    topic.title,
    process.cwd(),
  ]) {
    expect(envelope).not.toContain(secret);
  }

  const event = JSON.parse(envelope.split('\n')[2]!);
  const { filename, lineno, colno } = event.exception.values[0].stacktrace.frames.at(-1);
  const map = JSON.parse(readFileSync(`${exportedApp(phone.platform).bundlePath}.map`, 'utf8'));
  expect(event).toMatchObject({
    platform: 'javascript',
    tags: { os: phone.platform },
    debug_meta: { images: [{ type: 'sourcemap', code_file: filename, debug_id: map.debugId }] },
  });

  const { originalSource, originalLine } = new SourceMap(map).findEntry(
    lineno - 1,
    colno - 1,
  ) as SourceMapping;
  expect(originalSource).toBe('/mobile/hooks/spectrum/use-hidden-sources.ts');
  expect(readFileSync(`.${originalSource}`, 'utf8').split('\n')[originalLine]).toContain(
    'facts.map(',
  );

  expect(phone.device.faults.splice(0)).toEqual([expect.stringContaining('map is not a function')]);
});
