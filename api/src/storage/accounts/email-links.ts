import { and, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import type { Db } from '../database/driver';
import { addressCodes, signInCodes, verifications } from '../schema/accounts';
import { outbox } from '../schema/outbox';
import { newsletterCodes } from '../schema/settings';

export type StoredLink = typeof verifications.$inferSelect;

function isCodeOf(db: Db, email: string): SQL {
  const links = db
    .select({ tokenHash: verifications.tokenHash })
    .from(verifications)
    .where(eq(verifications.email, email));
  return inArray(signInCodes.linkHash, links);
}

/** Earlier links keep working. Earlier codes stop, so that a guess has only one code to match. */
export async function insertLink(tx: Db, link: StoredLink, codeHash: string): Promise<void> {
  await tx.delete(signInCodes).where(isCodeOf(tx, link.email));
  await tx.insert(verifications).values(link);
  await tx.insert(signInCodes).values({ linkHash: link.tokenHash, hash: codeHash });
}

export async function findLink(db: Db, tokenHash: string): Promise<StoredLink | undefined> {
  const [link] = await db
    .select()
    .from(verifications)
    .where(eq(verifications.tokenHash, tokenHash));
  return link;
}

export async function hasWorkingLink(db: Db, email: string, now: Date): Promise<boolean> {
  const works = and(eq(verifications.email, email), gt(verifications.expiresAt, now));
  return (await db.$count(verifications, works)) > 0;
}

/** Deletes the link and its code. Gives nothing if they were gone already. */
export async function spendLink(tx: Db, tokenHash: string): Promise<StoredLink | undefined> {
  const [link] = await tx
    .delete(verifications)
    .where(eq(verifications.tokenHash, tokenHash))
    .returning();
  return link;
}

/** Deletes the address's links, their codes, and any such mail that has not left yet. */
export async function revokeLinks(tx: Db, email: string): Promise<void> {
  await tx.delete(verifications).where(eq(verifications.email, email));
  await tx.delete(outbox).where(and(eq(outbox.kind, 'link'), eq(outbox.recipient, email)));
}

/** For a new secret, under which none of them could be checked or decrypted. */
export async function revokeAllLinksAndCodes(tx: Db): Promise<void> {
  await tx.delete(verifications);
  await tx.delete(newsletterCodes);
  await tx.delete(addressCodes);
  await tx.delete(outbox).where(inArray(outbox.kind, ['link', 'code']));
}

export async function findSignInCode(
  db: Db,
  email: string,
): Promise<(typeof signInCodes.$inferSelect & { expiresAt: Date }) | undefined> {
  const [row] = await db
    .select({ code: signInCodes, expiresAt: verifications.expiresAt })
    .from(signInCodes)
    .innerJoin(verifications, eq(verifications.tokenHash, signInCodes.linkHash))
    .where(eq(verifications.email, email));
  return row && { ...row.code, expiresAt: row.expiresAt };
}

export async function countWrongSignInCode(tx: Db, email: string): Promise<void> {
  await tx
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(isCodeOf(tx, email));
}
