import type { Session } from '@opinion-spectrum/contract';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { magicLink } from 'better-auth/plugins/magic-link';

import { endOf } from '../lib/lifetimes';
import type { Db } from '../storage/database/driver';
import { credentials, sessions, users, verifications } from '../storage/schema/accounts';
import type { AuthContext } from './context';
import { roleOf } from './identify';

const TABLES = {
  user: users,
  session: sessions,
  account: credentials,
  verification: verifications,
};

/** A new session, with its token as stored. */
type Opened = { token: string; user: { id: string; email: string; emailVerified: boolean } };

/** Better Auth, working inside one of our transactions. */
export type IdentityProvider = {
  signUp: (email: string, password: string) => Promise<Session>;
  signIn: (email: string, password: string) => Promise<Session>;
  /** Gives the token for the link. */
  createLink: (email: string) => Promise<string>;
  /** On an address's first proof, also ends its earlier password and sessions. */
  redeemLink: (token: string) => Promise<Session>;
};

/**
 * Better Auth's flows take several statements and no lock. Binding it to the caller's transaction
 * makes each flow atomic, and lets it commit together with our own rows and signals.
 * `passwordHash` is made or verified beforehand, so that no connection waits for scrypt.
 */
export function identityProvider(
  context: AuthContext,
  tx: Db,
  passwordHash = '',
): IdentityProvider {
  const { config, storage, secret, keys } = context;
  const now = storage.clock();
  let linkToken = '';
  const { api } = betterAuth({
    secret,
    baseURL: config.publicUrl,
    database: drizzleAdapter(tx, { provider: 'pg', schema: TABLES }),
    telemetry: { enabled: false },
    // Its messages quote addresses.
    logger: { disabled: true },
    advanced: {
      database: { generateId: 'uuid', validateSchema: false },
      ipAddress: { disableIpTracking: true },
    },
    emailAndPassword: {
      enabled: true,
      password: {
        hash: async () => passwordHash,
        verify: async ({ hash }) => hash === passwordHash,
      },
    },
    session: { additionalFields: { byLink: { type: 'boolean', input: false } } },
    databaseHooks: {
      session: {
        create: {
          before: async (_session, call) => ({
            data: {
              byLink: call?.path === '/magic-link/verify',
              createdAt: now,
              expiresAt: endOf('session', now),
            },
          }),
        },
      },
      verification: {
        create: { before: async () => ({ data: { expiresAt: endOf('link', now) } }) },
      },
    },
    plugins: [
      magicLink({
        storeToken: { type: 'custom-hasher', hash: async (token) => keys.hash('link', token) },
        sendMagicLink: async ({ token }) => {
          linkToken = token;
        },
      }),
    ],
  });

  const forClient = ({ token, user }: Opened): Session => ({
    token: keys.sign('session', token),
    user: { id: user.id, email: user.email, role: roleOf(config, user.email, user.emailVerified) },
  });

  const headers = new Headers();
  return {
    // The token is only null where sign-up waits for a proof, which ours does not.
    signUp: async (email, password) =>
      forClient((await api.signUpEmail({ body: { email, password, name: '' } })) as Opened),
    signIn: async (email, password) =>
      forClient(await api.signInEmail({ body: { email, password } })),
    createLink: async (email) => {
      await api.signInMagicLink({ body: { email }, headers });
      return linkToken;
    },
    redeemLink: async (token) =>
      forClient(await api.magicLinkVerify({ query: { token }, headers })),
  };
}
