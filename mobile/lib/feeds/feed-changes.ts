import {
  type AddedFeed,
  type FeedImport,
  SECOND_MS,
  type Source,
} from '@opinion-spectrum/contract';
import { getDocumentAsync } from 'expo-document-picker';

import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { accountApi } from '@/lib/api/client';
import { isOutcomeUnknown, writeAndVerify } from '@/lib/api/write-outcome';

export type NewFeed = { url: string; name: string };

/** The server gives ten seconds each to a site's page and to three feeds that it names. */
const ADDING_TIMEOUT_MS = 50 * SECOND_MS;

const listedNow = async (): Promise<Source[]> => (await accountApi('GET /editor/sources')).sources;

export function addFeed(body: NewFeed, listedBefore: Source[]): Promise<AddedFeed> {
  const send = (): Promise<AddedFeed> =>
    accountApi('POST /editor/sources', { body, timeout: ADDING_TIMEOUT_MS });
  const isAsTyped = ({ url, name }: Source): boolean =>
    url === body.url.trim() && (!body.name || name === body.name.trim());

  return writeAndVerify(send, async () => {
    // Only the server knows which feed another spelling or a site leads to. Asking twice adds it once.
    const feed = (await listedNow()).find(isAsTyped) ?? (await send());
    return { ...feed, alreadyListed: listedBefore.some(({ id }) => id === feed.id) };
  });
}

export function nameFeed(id: string, name: string): Promise<Source> {
  const send = (): Promise<Source> =>
    accountApi('PUT /editor/sources/:id', { params: { id }, body: { name } });
  return writeAndVerify(send, send);
}

export async function removeFeed(id: string): Promise<void> {
  try {
    await writeAndVerify<unknown>(
      () => accountApi('DELETE /editor/sources/:id', { params: { id } }),
      async () => ((await listedNow()).some((feed) => feed.id === id) ? undefined : true),
    );
  } catch (error) {
    // A colleague removed it first.
    if (!hasStatus(error, 404)) throw error;
  }
}

/** Null if the editor chooses nothing. Any type is offered, since phones have none for OPML. */
export async function importChosenOpml(): Promise<FeedImport | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  const file = await (asset.file ?? (await fetch(asset.uri))).arrayBuffer();
  return accountApi('POST /editor/sources/opml', { file });
}

export function feedFailure(error: Error): string {
  return isOutcomeUnknown(error)
    ? "The server hasn't said whether this went through. It is safe to try again."
    : errorMessage(error);
}
