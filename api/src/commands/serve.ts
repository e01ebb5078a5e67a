import { type Environment, readConfig } from '../lib/config';
import { SetupError } from '../lib/refusal';
import { stopOnSignal } from '../lib/shutdown';
import { startServer } from '../server';

export async function serve(environment: Environment): Promise<void> {
  const config = readConfig(environment);
  if (config.publicUrl.startsWith('https:') && !config.smtpUrl) {
    throw new SetupError(
      'SMTP_URL: is required when PUBLIC_URL is https, or no sign-in link would reach a reader',
    );
  }
  const server = await startServer(config);
  stopOnSignal(server.stop);
  if (process.stdout.isTTY) console.log(`Serving ${config.publicUrl}`);
  else server.services.storage.log.info(`Serving ${config.publicUrl}`);
}
