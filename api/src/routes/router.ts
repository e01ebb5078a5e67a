import type { Router } from 'hono/router';
import { RegExpRouter } from 'hono/router/reg-exp-router';
import { TrieRouter } from 'hono/router/trie-router';

/**
 * Hono's quickest router cannot hold both `GET /topics/search` and `GET /topics/:id`, and Hono
 * would then give it up for every method. This keeps it for the writes.
 */
export function createRouter<Handler>(): Router<Handler> {
  const reads = new TrieRouter<Handler>();
  const writes = new RegExpRouter<Handler>();
  return {
    name: 'ReadsAndWrites',
    add(method, path, handler) {
      reads.add(method, path, handler);
      if (method !== 'GET') writes.add(method, path, handler);
    },
    match: (method, path) => (method === 'GET' ? reads : writes).match(method, path),
  };
}
