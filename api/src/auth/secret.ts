import type { Config } from '../lib/config';
import { SetupError } from '../lib/refusal';
import { readSavedSecret, saveSecret, secretFile } from '../lib/secret';
import { hasAccounts } from '../storage/accounts/accounts';
import { revokeAllLinksAndCodes } from '../storage/accounts/email-links';
import { readFingerprint, storeFingerprint } from '../storage/accounts/secret-fingerprint';
import type { Db } from '../storage/database/driver';
import { createKeys, randomToken } from './keys';

const fingerprintOf = (secret: string): string => createKeys(secret).hash('fingerprint', '');

function secretError(problem: string, dataDir: string): SetupError {
  return new SetupError(`${problem} Starting would sign everyone out.
Set AUTH_SECRET to the secret that this database was served with, or put it back in ${secretFile(dataDir)}. A generated one is in the first line of each backup: gzip -dc < FILE | head -1
If it is lost or must change, set a new AUTH_SECRET and run "opinion-spectrum change-secret".`);
}

/** Any secret fits a database that has not recorded one. */
async function fitsDatabase(tx: Db, secret: string): Promise<boolean> {
  const recorded = await readFingerprint(tx);
  return recorded === undefined || recorded === fingerprintOf(secret);
}

/** Records the secret if the database has none yet. False if it has another. */
export async function adoptSecret(tx: Db, secret: string): Promise<boolean> {
  if (!(await readFingerprint(tx))) await storeFingerprint(tx, fingerprintOf(secret));
  return fitsDatabase(tx, secret);
}

async function generateSecret(tx: Db, dataDir: string): Promise<string> {
  if ((await readFingerprint(tx)) || (await hasAccounts(tx)))
    throw secretError(
      `AUTH_SECRET is not set, and ${secretFile(dataDir)} is missing or empty.`,
      dataDir,
    );
  const secret = randomToken();
  await saveSecret(dataDir, secret);
  return secret;
}

/** `AUTH_SECRET`, or else the one in the data folder, which is generated only for a new database. */
export async function loadSecret(tx: Db, { authSecret, dataDir }: Config): Promise<string> {
  const secret =
    authSecret ?? (await readSavedSecret(dataDir)) ?? (await generateSecret(tx, dataDir));
  if (await adoptSecret(tx, secret)) return secret;
  const source = authSecret ? 'AUTH_SECRET' : secretFile(dataDir);
  throw secretError(`${source} does not hold this database's secret.`, dataDir);
}

/** A generated secret goes into backups, since nobody else has a copy. `AUTH_SECRET` never does. */
export async function secretForBackup(
  tx: Db,
  { authSecret, dataDir }: Config,
): Promise<string | undefined> {
  const saved = authSecret ? undefined : await readSavedSecret(dataDir);
  return saved && (await fitsDatabase(tx, saved)) ? saved : undefined;
}

/** False if the database has this secret already. Sessions end because their signatures fail. */
export async function replaceSecret(tx: Db, secret: string): Promise<boolean> {
  if ((await readFingerprint(tx)) === fingerprintOf(secret)) return false;
  await storeFingerprint(tx, fingerprintOf(secret));
  await revokeAllLinksAndCodes(tx);
  return true;
}
