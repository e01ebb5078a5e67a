import {
  FLAG_REASONS,
  type FlagCounts,
  type OpinionResult,
  POSITIONS,
  type Results,
} from '@opinion-spectrum/contract';
import { campsFor, commonGroundAmong } from '@opinion-spectrum/contract/rules';
import { sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { readEditorTopic, type TopicAccess } from '../editor/editor-topics';
import { readNewsletterCounts } from '../mail/newsletter-counts';
import { crowdIn } from '../reactions/count-changes';
import { COUNTS_OF_OPINION, shownTally, type StoredCounts } from '../reactions/tallies';
import type { TurnoutMeasure } from '../schema/reactions';
import type { Storage } from '../storage';
import { lastFlaggedAt } from './activity';

type OpinionRow = Omit<OpinionResult, 'tally' | 'camps' | 'flags'> & {
  counts: StoredCounts;
  flags: Partial<FlagCounts> | null;
};

type Counts = {
  opinions?: OpinionRow[] | null;
  patterns?: Record<string, number> | null;
  turnout?: Partial<Record<TurnoutMeasure, number>> | null;
  flaggedAt?: string | null;
};

const NO_FLAGS = Object.fromEntries(FLAG_REASONS.map((reason) => [reason, 0])) as FlagCounts;

const sum = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

/** One statement, so that the figures agree with each other. It reads no reader's row. */
async function readCounts(db: Db, topicId: string): Promise<Counts> {
  const { rows } = await db.execute<Counts>(sql`
    select (
      select json_agg(json_build_object('opinionId', o.id, 'position', o.position,
        'headline', o.headline, 'publication', o.publication, 'counts', ${COUNTS_OF_OPINION},
        'flags', (select json_object_agg(reason, count) from flag_counts where opinion_id = o.id)
      ) order by o.position, o.slot)
      from opinions o where o.topic_id = ${topicId}
    ) as opinions,
    (select json_object_agg(pattern, readers) from patterns where topic_id = ${topicId}) as patterns,
    (select json_object_agg(measure, count) from turnout where topic_id = ${topicId}) as turnout,
    to_json(${lastFlaggedAt(sql`${topicId}`)}) as "flaggedAt"`);
  return rows[0] ?? {};
}

export async function readResults({ db, clock }: Storage, access: TopicAccess): Promise<Results> {
  const { id, title, leftLabel, rightLabel } = await readEditorTopic(db, access);
  const { turnout, flaggedAt, ...stored } = await readCounts(db, id);
  const rows = stored.opinions ?? [];
  const patterns = stored.patterns ?? {};

  // A withdrawn topic may be half edited, and then has no left and right to sort readers by.
  const isPlaced = rows.map(({ position }) => position).join() === POSITIONS.join();
  const opinionIds = rows.map(({ opinionId }) => opinionId);
  const crowd = isPlaced ? crowdIn(patterns, opinionIds) : [];
  const opinions = rows.map(({ counts, flags, ...opinion }, index) => ({
    ...opinion,
    tally: shownTally(opinion.opinionId, counts),
    camps: campsFor(crowd, index),
    flags: { ...NO_FLAGS, ...flags },
  }));

  return {
    title,
    leftLabel,
    rightLabel,
    opinions,
    commonGround: commonGroundAmong(opinions),
    readers: { started: turnout?.readers ?? 0, completed: sum(Object.values(patterns)) },
    reactions: {
      total: sum(opinions.map(({ tally }) => tally.total)),
      fromNewAccounts: turnout?.new_account_reactions ?? 0,
    },
    newsletters: await readNewsletterCounts(db, id, clock()),
    lastFlaggedAt: flaggedAt ? new Date(flaggedAt).toISOString() : null,
  };
}
