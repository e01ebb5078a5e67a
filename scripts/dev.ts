import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { loadDotEnv, run } from './shell';

loadDotEnv();

const address = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
const url = `http://${address ?? '127.0.0.1'}:${process.env.PORT ?? 3000}`;
const env = { ...process.env, HOST: '0.0.0.0', PUBLIC_URL: url, EXPO_PUBLIC_API_URL: url };

console.log(`The API is at ${url}, open to this network, and restarts when its code changes.`);
const api = spawn(process.execPath, ['--import', 'tsx', '--watch', 'api/src/main.ts', 'serve'], {
  env,
  stdio: ['ignore', 'inherit', 'inherit'],
});
try {
  run('expo start', { cwd: 'mobile', env });
} finally {
  api.kill();
}
