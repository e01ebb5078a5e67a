import { fileURLToPath } from 'node:url';

export type WorkerEntry = { filename: string; execArgv: string[] };

const beside = (path: string): URL => new URL(path, import.meta.url);

/** How to start `api/src/workers/NAME.ts` as a worker thread, from source or from the bundle. */
export function workerEntry(name: string): WorkerEntry {
  const isSource = import.meta.url.endsWith('.ts');
  return {
    filename: fileURLToPath(beside(isSource ? `../workers/${name}.ts` : `${name}.js`)),
    execArgv: isSource ? ['--import', beside('register-tsx.js').href] : [],
  };
}
