import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { loadEnvFile } from '../api/src/lib/env-file';
import { run } from './shell';

loadEnvFile();

const [platform, ...options] = process.argv.slice(2);
if (platform && platform !== 'ios' && platform !== 'android') {
  console.error('Usage: npm run dev [ios|android] [-- --device]');
  process.exit(1);
}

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
  // `expo run` makes and installs a development build, and then does what `expo start` does.
  run(platform ? `expo run:${platform} ${options.join(' ')}` : 'expo start', {
    cwd: 'mobile',
    env,
  });
} finally {
  api.kill();
}
