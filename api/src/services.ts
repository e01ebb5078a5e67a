import { type Accounts, createAccounts } from './auth/accounts';
import { createProxyCheck, type ProxyCheck } from './http/proxy-check';
import { createFeedService, type FeedService } from './ingest/feed-service';
import type { Config } from './lib/config';
import { createMailer, type Mailer } from './mail/mailer';
import { createLiveTopics, type LiveTopics } from './storage/topics/live-topics';
import { openStorage, type Storage, type StorageOptions } from './storage/storage';

/** Built once at start, and shared by routes and jobs. */
export type Services = {
  config: Config;
  storage: Storage;
  mailer: Mailer;
  accounts: Accounts;
  liveTopics: LiveTopics;
  feedService: FeedService;
  proxyCheck: ProxyCheck;
  /** The error of each job whose latest run failed, by the job's name. */
  failedJobs: Map<string, unknown>;
  /** True when the data is the demo's samples. */
  samples: boolean;
  close: () => Promise<void>;
};

export async function openServices(
  config: Config,
  options: StorageOptions & { samples: boolean },
): Promise<Services> {
  const storage = await openStorage(config, options);
  const accounts = await createAccounts(config, storage).catch(async (error: unknown) => {
    await storage.close();
    throw error;
  });
  const mailer = await createMailer(config, storage);
  const feedService = createFeedService(config, storage);
  return {
    config,
    storage,
    mailer,
    feedService,
    accounts,
    liveTopics: await createLiveTopics(storage),
    proxyCheck: createProxyCheck(config, storage.log),
    failedJobs: new Map(),
    samples: options.samples,
    close: async () => {
      await Promise.all([mailer.close(), feedService.close()]);
      await storage.close();
    },
  };
}
