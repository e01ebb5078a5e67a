import { sql } from 'drizzle-orm';

import type { Db } from '../../src/storage/database/driver';

/** Every stored count that differs from a fresh count of the reactions and flags. Empty when all is well. */
export async function miscounts(db: Db) {
  const { rows } = await db.execute(sql`
    with stored as (
      select opinion_id as id, choice::text as key, count from tallies where count <> 0
      union all select topic_id, pattern, readers from patterns where readers <> 0
      union all select topic_id, measure, count from turnout where count <> 0
      union all select opinion_id, reason::text, count from flag_counts where count <> 0
    ), completed as (
      select topic_id,
        string_agg((array_position(enum_range(null::choice), choice) - 1)::text, '' order by opinion_id) as pattern
      from reactions group by topic_id, user_id having count(*) = 4
    ), counted as (
      select opinion_id as id, choice::text as key, count(*) from reactions group by 1, 2
      union all select topic_id, pattern, count(*) from completed group by 1, 2
      union all select topic_id, 'readers', count(distinct user_id) from reactions group by 1
      union all select topic_id, 'new_account_reactions', count(*)
        from reactions r join users u on u.id = user_id
        where r.created_at < u.created_at + interval '24 hours' group by 1
      union all select opinion_id, reason::text, count(*) from flags group by 1, 2
    )
    select id, key, stored.count as stored, counted.count as counted
    from stored full join counted using (id, key)
    where stored.count is distinct from counted.count`);
  return rows;
}
