import type { AccountExport, User } from '@opinion-spectrum/contract';
import { type SQL, sql } from 'drizzle-orm';

import { type Db, GROWS_WITH_READERS } from '../database/driver';
import { LIVE_STATES } from '../schema/topics';
import { readSettings } from '../settings/settings';
import type { Storage } from '../storage';

type Rows = Record<string, unknown>[];
type Reader = User & { addressHash: string };
type Section = Exclude<keyof AccountExport, 'exportedAt' | 'settings' | 'editing'>;

/** Hashes of passwords, tokens and codes are left out, and so is the content of unsent mail. */
function readerQueries({ id, addressHash }: Reader): Record<Section, SQL> {
  // Anyone can register an address, so what is stored under it goes only to its proven owner.
  const provenEmail = sql`(select email from users where id = ${id} and email_verified)`;
  const opinion = sql`t.title as topic, own.opinion_id as "opinionId", o.headline, o.url`;
  // A withdrawn topic may be under revision, and readers must not see that text.
  const whileLive = sql`left join (opinions o join topics t
    on t.id = o.topic_id and t.state in ${sql.raw(LIVE_STATES)}) on o.id = own.opinion_id`;
  return {
    account: sql`
      select id, email, email_verified as "emailProven", needs_proof as "needsProof",
        exists(select from credentials where user_id = ${id}) as "hasPassword",
        created_at as "createdAt", updated_at as "updatedAt"
      from users where id = ${id}`,
    reactions: sql`
      select own.topic_id as "topicId", ${opinion}, choice, chosen_at as "chosenAt",
        own.created_at as "createdAt", own.updated_at as "updatedAt"
      from reactions own ${whileLive} where user_id = ${id} order by chosen_at`,
    flags: sql`select ${opinion}, reason from flags own ${whileLive} where user_id = ${id}`,
    notices: sql`
      select topic_id as "topicId", opinion_id as "opinionId", milestone,
        collected_by as "collectedBySessions", created_at as "createdAt"
      from notices where user_id = ${id} order by created_at`,
    sessions: sql`
      select id, by_link as "byLink", created_at as "createdAt", expires_at as "expiresAt"
      from sessions where user_id = ${id} order by created_at`,
    codesAndLinks: sql`
      select 'newsletter' as purpose, wrong_tries as "wrongTries", expires_at as "expiresAt"
        from newsletter_codes where user_id = ${id}
      union all select 'confirm_email', wrong_tries, expires_at
        from address_codes where user_id = ${id}
      union all select purpose, wrong_tries, expires_at
        from verifications left join sign_in_codes on link_hash = token_hash
        where email = ${provenEmail}`,
    wrongCodes: sql`
      select count from wrong_codes
      where address_hash = ${addressHash} and ${provenEmail} is not null`,
    unsentMail: sql`
      select kind, recipient, attempts, rejected, bounces, failed_at as "failedAt",
        expires_at as "expiresAt"
      from outbox where user_id = ${id} or recipient = ${provenEmail}`,
  };
}

function editorQueries(id: string): Record<string, SQL> {
  return {
    topics: sql`
      select id, title, state, created_at as "createdAt", updated_at as "updatedAt"
      from topics where author_id = ${id} order by created_at`,
    changes: sql`
      select topic_id as "topicId", at, fields, state
      from topic_changes where editor_id = ${id} order by id`,
    secondPlacements: sql`
      select topic_id as "topicId", comparison from reviews where reviewer_id = ${id}`,
    pictures: sql`
      select id, topic_id as "topicId", uploaded_at as "uploadedAt"
      from pictures where editor_id = ${id}`,
    sourcesSeen: sql`select topic_id as "topicId" from source_views where editor_id = ${id}`,
    flagsSeen: sql`
      select topic_id as "topicId", up_to as "upTo" from flags_seen where editor_id = ${id}`,
  };
}

async function readEach<Name extends string>(
  tx: Db,
  queries: Record<Name, SQL>,
): Promise<Record<Name, Rows>> {
  const found: Record<string, Rows> = {};
  for (const [name, query] of Object.entries<SQL>(queries)) {
    const { rows } = await tx.execute<{ row: Rows[number] }>(
      sql`select to_json(found) as row from (${query}) found`,
    );
    found[name] = rows.map(({ row }) => row);
  }
  return found;
}

export function exportAccount(storage: Storage, reader: Reader): Promise<AccountExport> {
  return storage.write(async (tx) => {
    await tx.execute(sql`set local time zone 'UTC'`);
    const { account, ...sections } = await readEach(tx, readerQueries(reader));
    return {
      exportedAt: storage.clock().toISOString(),
      account: { ...account[0], role: reader.role },
      settings: await readSettings(tx, reader.id),
      ...sections,
      editing: await readEach(tx, editorQueries(reader.id)),
    };
  }, GROWS_WITH_READERS);
}
