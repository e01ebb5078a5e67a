import { fileURLToPath } from 'node:url';

const inPackage = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage('api/migrations');
export const WEB_BUILD_DIR = inPackage('mobile/dist');
