import { type Environment, readConfig } from '../lib/config';
import { stopOnSignal } from '../lib/shutdown';
import { startServer } from '../server';

export async function serve(environment: Environment): Promise<void> {
  const config = readConfig(environment);
  const server = await startServer(config);
  stopOnSignal(server.stop);
  if (process.stdout.isTTY) console.log(`Serving ${config.publicUrl}`);
  else server.services.storage.log.info(`Serving ${config.publicUrl}`);
}
