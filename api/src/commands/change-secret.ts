import { replaceSecret } from '../auth/secret';
import { systemClock } from '../lib/clock';
import { type Environment, readConfig } from '../lib/config';
import { createLog } from '../lib/log';
import { SetupError } from '../lib/refusal';
import { openStorage } from '../storage/storage';

export async function changeSecret(environment: Environment): Promise<void> {
  const config = readConfig(environment);
  const { authSecret } = config;
  if (!authSecret) throw new SetupError('Set AUTH_SECRET to the new secret first.');

  const storage = await openStorage(config, { clock: systemClock, log: createLog() });
  const changed = await storage.write((tx) => replaceSecret(tx, authSecret)).finally(storage.close);
  console.log(
    changed
      ? 'Changed the secret. Start every instance with this AUTH_SECRET. Everyone must then sign in again.'
      : "AUTH_SECRET is already this database's secret. Nothing was changed.",
  );
}
