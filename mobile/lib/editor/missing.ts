import { hasStatus } from '@/lib/api/api-error';

export function nullIfMissing(error: unknown): null {
  if (hasStatus(error, 404)) return null;
  throw error;
}
