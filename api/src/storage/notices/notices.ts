import type { Notice, NoticePage, Position } from '@opinion-spectrum/contract';
import { and, eq, gt, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';

import { decodeCursor, encodeCursor } from '../../lib/cursor';
import { sessions } from '../schema/accounts';
import { notices, settings } from '../schema/settings';
import { IS_LIVE, opinions, topics } from '../schema/topics';
import type { Storage } from '../storage';
import { isRecent } from './announcements';

type Reader = { id: string; sessionId: string };

type NoticeRow = {
  id: string;
  topicId: string;
  topicTitle: string;
  isLive: boolean;
  milestone: number | null;
  opinionId: string | null;
  position: Position | null;
  headline: string | null;
  createdAt: Date;
};

/** Keeps a cursor within the length that the API accepts. */
const MOST_PAUSED = 24;

const millisecondsSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The time of the last notice read, then those of earlier ones whose topic was withdrawn. */
const cursorShape = z.tuple([millisecondsSchema], millisecondsSchema);

function toNotice(row: NoticeRow): Notice {
  const { id, topicId, topicTitle, milestone, opinionId, position, headline } = row;
  const notice = { id, topicId, opinionId, position, createdAt: row.createdAt.toISOString() };
  if (milestone === null)
    return { ...notice, kind: 'daily', title: 'A new debate', body: topicTitle };
  return {
    ...notice,
    kind: 'milestone',
    title: `An opinion you reacted to has ${milestone.toLocaleString('en')} reactions`,
    body: headline ? `“${headline}” · ${topicTitle}` : topicTitle,
  };
}

const timeOf = ({ createdAt }: NoticeRow): number => createdAt.getTime();

const isSinceSignIn = ({ sessionId }: Reader): SQL =>
  sql`${notices.createdAt} >= (select ${sessions.createdAt} from ${sessions} where ${eq(sessions.id, sessionId)})`;

const isUncollected = ({ sessionId }: Reader): SQL =>
  sql`${sessionId}::uuid <> all(${notices.collectedBy})`;

/** Oldest first. Leaves out those of a toggle now off, a topic over a day old or a replaced article. */
function findNotices({ db, clock }: Storage, reader: Reader, among?: SQL): Promise<NoticeRow[]> {
  const isWanted = or(
    and(isNull(notices.milestone), eq(settings.notifyDaily, true), isRecent(clock())),
    and(isNotNull(notices.milestone), eq(settings.notifyMilestones, true)),
  );
  const opinionStands = or(isNull(notices.opinionId), isNotNull(opinions.id));
  return db
    .select({
      id: notices.id,
      topicId: notices.topicId,
      topicTitle: topics.title,
      isLive: sql<boolean>`${IS_LIVE}`,
      milestone: notices.milestone,
      opinionId: notices.opinionId,
      position: opinions.position,
      headline: opinions.headline,
      createdAt: notices.createdAt,
    })
    .from(notices)
    .innerJoin(topics, eq(topics.id, notices.topicId))
    .innerJoin(settings, eq(settings.userId, notices.userId))
    .leftJoin(opinions, eq(opinions.id, notices.opinionId))
    .where(
      and(eq(notices.userId, reader.id), isUncollected(reader), isWanted, opinionStands, among),
    )
    .orderBy(notices.createdAt, notices.milestone);
}

/** The notices after `cursor`, or since this sign-in. Changes nothing, so a lost answer loses none. */
export async function readNotices(
  storage: Storage,
  reader: Reader,
  cursor?: string,
): Promise<NoticePage> {
  const [last, ...paused] = cursor ? decodeCursor(cursor, cursorShape) : ([0] as const);
  const pausedTimes = paused.map((time) => new Date(time));
  const isUnread = or(
    gt(notices.createdAt, new Date(last)),
    inArray(notices.createdAt, pausedTimes),
  );
  const rows = await findNotices(storage, reader, and(isSinceSignIn(reader), isUnread));
  const stillPaused = rows.filter(({ isLive }) => !isLive).slice(0, MOST_PAUSED);
  return {
    notices: rows.filter(({ isLive }) => isLive).map(toNotice),
    cursor: encodeCursor([Math.max(last, ...rows.map(timeOf)), ...stillPaused.map(timeOf)]),
  };
}

/** For a client that keeps no cursor: the server notes what each session has been given. */
export async function collectNotices(storage: Storage, reader: Reader): Promise<Notice[]> {
  const isForSession = or(isSinceSignIn(reader), eq(notices.collectedBy, []));
  const rows = await findNotices(storage, reader, and(IS_LIVE, isForSession));
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const taken = await storage.db
    .update(notices)
    .set({ collectedBy: sql`${notices.collectedBy} || ${reader.sessionId}::uuid` })
    .where(and(inArray(notices.id, ids), isUncollected(reader)))
    .returning({ id: notices.id });
  return rows.filter((row) => taken.some(({ id }) => id === row.id)).map(toNotice);
}
