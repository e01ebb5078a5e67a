/** Adds readers who take both the newsletter and the daily notice, without the cost of signing up. */
export const addSubscribersSql = (count: number): string => `
  with added as (
    insert into users (id, email)
    select gen_random_uuid(), 'subscriber-' || n || '@example.org' from generate_series(1, ${count}) n
    returning id
  )
  insert into settings (user_id, notify_daily, newsletter, newsletter_confirmed_at)
  select id, true, true, now() from added`;
