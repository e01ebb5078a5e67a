import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  type Picture,
  type PictureSize,
  UNUSED_PICTURE_DAYS,
} from '@opinion-spectrum/contract';
import { and, eq, inArray, isNull, or, sql } from 'drizzle-orm';

import { invalid } from '../../lib/refusal';
import type { Db } from '../database/driver';
import type { TopicAccess } from '../editor/editor-topics';
import { pictures } from '../schema/pictures';
import type { Storage } from '../storage';

export type PictureFiles = Record<PictureSize, Uint8Array>;

const IS_IN_USE = sql`exists (select from topics where topics.picture ->> 'fileId' = pictures.id::text)`;

/** Returns the file's id. It is random, so only those who can open a draft can find its picture. */
export async function storePicture(
  storage: Storage,
  { editorId, topicId }: TopicAccess,
  files: PictureFiles,
): Promise<string> {
  const id = randomUUID();
  await storage.write(async (tx) => {
    await tx
      .insert(pictures)
      .values({ id, editorId, topicId, uploadedAt: storage.clock(), ...files });
  });
  return id;
}

/** A picture that was taken off its topic is no longer served. */
export async function readPicture(
  db: Db,
  id: string,
  size: PictureSize,
): Promise<Uint8Array | undefined> {
  const [row] = await db
    .select({ bytes: pictures[size] })
    .from(pictures)
    .where(and(eq(pictures.id, id), or(isNull(pictures.usedAt), IS_IN_USE)));
  return row?.bytes;
}

/** Part of saving a topic. The update also keeps a clean-up that is under way from taking either. */
export async function markPicturesUsed(
  tx: Db,
  { before, after }: Record<'before' | 'after', Picture | null>,
  now: Date,
): Promise<void> {
  const ids = [before, after].flatMap((picture) => picture?.fileId ?? []);
  if (ids.length === 0) return;
  const found = await tx
    .update(pictures)
    .set({ usedAt: now })
    .where(inArray(pictures.id, ids))
    .returning({ id: pictures.id });
  if (after && !found.some(({ id }) => id === after.fileId)) {
    throw invalid({
      'picture.fileId': 'The server does not have this picture. Remove it and add it again.',
    });
  }
}

/**
 * An editor's latest upload for a topic stays for as long as it has never been saved, because
 * their unsaved work may name it.
 */
export async function deleteUnusedPictures(storage: Storage): Promise<void> {
  const cutoff = new Date(storage.clock().getTime() - UNUSED_PICTURE_DAYS * DAY_MS);
  await storage.db.delete(pictures).where(sql`
    coalesce(used_at, uploaded_at) < ${cutoff.toISOString()}::timestamptz
    and not ${IS_IN_USE}
    and (used_at is not null or (select deleted from users where users.id = editor_id) or exists (
      select from pictures later
      where (later.editor_id, later.topic_id) = (pictures.editor_id, pictures.topic_id)
        and later.uploaded_at > pictures.uploaded_at))`);
}
