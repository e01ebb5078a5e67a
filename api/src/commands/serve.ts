import { type Environment, readConfig } from '../lib/config';
import { tuneEngine } from '../lib/engine-tuning';
import { stopOnSignal } from '../lib/shutdown';
import { startServer } from '../server';

export async function serve(environment: Environment): Promise<void> {
  tuneEngine();
  const config = readConfig(environment);
  const server = await startServer(config);
  stopOnSignal(server.stop);
  if (process.stdout.isTTY) console.log(`Serving ${config.publicUrl}`);
  else server.services.storage.log.info(`Serving ${config.publicUrl}`);
}
