import type { Agent } from 'node:http';

import { SECOND_MS } from '@opinion-spectrum/contract';
import axios, { type AxiosResponse } from 'axios';
import { decodeBuffer } from 'encoding-sniffer';
import { useAgent } from 'request-filtering-agent';

import { errorCode, rootCause } from '../lib/log';
import type { Validators } from '../storage/feeds/feeds';
import { FeedProblem } from './feed-problem';
import { webAddress } from './web-address';

const TIME_LIMIT_MS = 10 * SECOND_MS;
const MOST_MEGABYTES = 5;
const MOST_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

export type DownloadOptions = {
  privateHosts: readonly string[];
  signal: AbortSignal;
  validators?: Validators;
  timeLimitMs?: number;
};

/** `url` is where the redirects ended. */
export type Download = Validators & { url: URL; text: string };

/** Checks the resolved IP address on connecting, so a DNS name cannot hide a private one. */
function guardedAgent(url: URL, privateHosts: readonly string[]): Agent {
  return useAgent(url.href, {
    // The filter alone decides, because the list may hold names as well as addresses.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter: (address, { range }) => {
      const isListed = privateHosts.includes(url.hostname) || privateHosts.includes(address);
      if (range === 'unicast' || isListed) return true;
      throw new FeedProblem(
        `${url.hostname} is on a private network. The server reads from it only if FEED_PRIVATE_HOSTS lists it.`,
      );
    },
  });
}

function request(url: URL, options: DownloadOptions): Promise<AxiosResponse<Buffer>> {
  const agent = guardedAgent(url, options.privateHosts);
  return axios.get(url.href, {
    adapter: 'http',
    httpAgent: agent,
    httpsAgent: agent,
    // A proxy named in the environment would connect for us, out of the guard's sight.
    proxy: false,
    maxRedirects: 0,
    maxContentLength: MOST_MEGABYTES * 1024 * 1024,
    responseType: 'arraybuffer',
    validateStatus: null,
    signal: options.signal,
    headers: {
      'User-Agent': 'OpinionSpectrumNews (feed reader)',
      Accept: 'application/rss+xml, application/atom+xml, application/feed+json, */*;q=0.8',
      'If-None-Match': options.validators?.etag,
      'If-Modified-Since': options.validators?.lastModified,
    },
  });
}

function downloadOf(url: URL, { data, headers }: AxiosResponse<Buffer>): Download {
  const charset = /charset="?([\w-]+)/i.exec(String(headers['content-type']))?.[1];
  return {
    url,
    text: decodeBuffer(data, { transportLayerEncodingLabel: charset, defaultEncoding: 'utf-8' }),
    etag: headers.etag ?? null,
    lastModified: headers['last-modified'] ?? null,
  };
}

async function follow(start: URL, options: DownloadOptions): Promise<Download | null> {
  let url = start;
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects += 1) {
    const response = await request(url, options);
    if (response.status === 200) return downloadOf(url, response);
    if (response.status === 304 && options.validators) return null;
    if (!REDIRECTS.includes(response.status)) {
      throw new FeedProblem(`The site answered with HTTP ${response.status} instead of a feed.`);
    }
    const next = webAddress(response.headers.location, url);
    if (!next) throw new FeedProblem('This address redirects to something that is not on the web.');
    url = next;
  }
  throw new FeedProblem(`This address redirects more than ${MOST_REDIRECTS} times.`);
}

function explain(error: unknown): FeedProblem {
  const cause = rootCause(error);
  if (cause instanceof FeedProblem) return cause;
  if (cause instanceof Error && cause.message.includes('maxContentLength')) {
    return new FeedProblem(`This feed is larger than ${MOST_MEGABYTES} MB.`);
  }
  return new FeedProblem(`The site could not be read (${errorCode(error) ?? 'no answer'}).`);
}

/** Null when the feed has not changed since `validators`. The time limit spans all redirects. */
export async function download(url: URL, options: DownloadOptions): Promise<Download | null> {
  const { timeLimitMs = TIME_LIMIT_MS } = options;
  const deadline = AbortSignal.timeout(timeLimitMs);
  try {
    return await follow(url, { ...options, signal: AbortSignal.any([options.signal, deadline]) });
  } catch (error) {
    if (!deadline.aborted) throw explain(error);
    throw new FeedProblem(`The site took more than ${timeLimitMs / SECOND_MS} seconds to answer.`);
  }
}
