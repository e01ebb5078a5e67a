import { readConfig } from './lib/config';
import { startServer } from './server';

const config = readConfig(process.env);
const server = await startServer(config);
console.log(`Serving ${config.publicUrl}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.stop());
