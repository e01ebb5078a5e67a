import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { PASSWORD, type Person, succeeded } from './client';
import type { ReceivedMail } from './mailbox';
import type { Newsroom } from './newsroom';

export const newAddress = () => `person-${randomUUID()}@example.org`;

export const tokenIn = (link: string) => new URL(link).searchParams.get('token')!;
export const codeIn = (message: ReceivedMail) => /\b\d{6}\b/.exec(message.text!)![0];
export const otherCode = (code: string) => (code === '000000' ? '111111' : '000000');

export const statusOfMe = async (person: Pick<Person, 'get'>) => (await person.get('/me')).status;

export const signIn = ({ guest }: Pick<Newsroom, 'guest'>, email: string, password = PASSWORD) =>
  guest.post('/auth/sign-in', { email, password });

/** A proven account, made without mail or a password hash. */
export async function provenReader(newsroom: Newsroom, email = newAddress()) {
  return newsroom.withSession(await newsroom.services.accounts.openSession(email));
}

/** Turns the newsletter on, and gives the mailed code. */
export async function askForCode(newsroom: Newsroom, reader: Person) {
  await succeeded(reader.put('/settings', { newsletter: true }));
  return codeIn(await newsroom.mailbox.next(reader.user.email));
}

export async function subscriber(newsroom: Newsroom) {
  const reader = await provenReader(newsroom);
  await succeeded(reader.post('/newsletter/confirm', { code: await askForCode(newsroom, reader) }));
  return reader;
}

export const recipientsOf = ({ mailbox }: Pick<Newsroom, 'mailbox'>, subject: string) =>
  mailbox.messages
    .filter((message) => message.subject === subject)
    .map(({ recipient }) => recipient)
    .sort();

export const addressesOf = (people: Person[]) => people.map(({ user }) => user.email).sort();

export const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export async function rowsOf(newsroom: Newsroom, table: string): Promise<any[]> {
  return (await newsroom.services.storage.db.execute(sql`select * from ${sql.identifier(table)}`))
    .rows;
}

/** The rate limiter reads the machine's time, which `advance` does not move. */
export async function ageRateLimits(newsroom: Newsroom, ms: number) {
  await newsroom.services.storage.db.execute(
    sql`update rate_limits set expire = expire - ${`${ms / 1000} seconds`}::interval`,
  );
}

/** The names of the tables in which this text appears. */
export async function tablesHolding(newsroom: Newsroom, text: string) {
  const { rows } = await newsroom.services.storage.db.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding: string[] = [];
  for (const { tablename } of rows) {
    if (JSON.stringify(await rowsOf(newsroom, tablename)).includes(text)) holding.push(tablename);
  }
  return holding;
}

/** Makes the relay keep the matching messages unanswered, until `release`. */
export function stallRelay(
  { mailbox }: Newsroom,
  matches: (message: ReceivedMail) => boolean = () => true,
) {
  const held: ReceivedMail[] = [];
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  mailbox.behaviour.beforeAccepting = async (message) => {
    if (!matches(message)) return;
    held.push(message);
    await released;
  };
  return { held, release };
}
