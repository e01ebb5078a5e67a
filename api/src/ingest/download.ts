import type { Agent } from 'node:http';

import { SECOND_MS } from '@opinion-spectrum/contract';
import axios, { type AxiosResponse } from 'axios';
import { useAgent } from 'request-filtering-agent';

import { errorCode, rootCause } from '../lib/log';
import { ReadProblem } from './read-problem';
import { webAddress } from './web-address';
import type { WebFile } from './web-file';

const TIME_LIMIT_MS = 10 * SECOND_MS;
const MOST_MEGABYTES = 5;
const MOST_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

/** Node's error codes, in an editor's words. */
const CAUSES: [RegExp, string][] = [
  [/ENOTFOUND|EAI_/, 'No site was found at this address. Check its spelling.'],
  [/ECONNREFUSED/, 'The site refused the connection. Check the address, or try again later.'],
  [/CERT|SIGNATURE|ISSUER/, "The site's security certificate is not valid."],
  [/EPROTO|SSL/, 'The site offers no secure connection at this address.'],
  [/ECONNRESET|EPIPE|BAD_RESPONSE/, 'The site closed the connection before it had answered.'],
  [/^HPE_|^Z_|^ERR__/, "The site's answer was damaged."],
];

/** What a conditional request sends back. */
export type Validators = { etag: string | null; lastModified: string | null };

export type DownloadOptions = {
  privateHosts: readonly string[];
  signal: AbortSignal;
  validators?: Validators;
  timeLimitMs?: number;
};

/** `url` is where the redirects ended. An unchanged file comes without its bytes. */
export type Download = WebFile & Validators & { isUnchanged: boolean };

/** Checks the resolved IP address on connecting, so a DNS name cannot hide a private one. */
function guardedAgent(url: URL, privateHosts: readonly string[]): Agent {
  return useAgent(url.href, {
    // The filter alone decides, because the list may hold names as well as addresses.
    allowPrivateIPAddress: true,
    allowMetaIPAddress: true,
    filter: (address, { range }) => {
      const isListed = privateHosts.includes(url.hostname) || privateHosts.includes(address);
      if (range === 'unicast' || isListed) return true;
      throw new ReadProblem(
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
      Accept:
        'application/rss+xml, application/atom+xml, application/feed+json, text/html, */*;q=0.8',
      'If-None-Match': options.validators?.etag,
      'If-Modified-Since': options.validators?.lastModified,
    },
  });
}

function refusalOf({ status, headers }: AxiosResponse): ReadProblem {
  let words = 'The site is not working at the moment';
  if (status < 500) words = 'The site does not let this server read it';
  if (status === 404 || status === 410) words = 'The site has nothing at this address';
  if (status === 429) words = 'The site asks to be read less often';
  return new ReadProblem(`${words} (HTTP ${status}).`, headers['retry-after']);
}

function downloadOf(url: URL, { data, headers, status }: AxiosResponse<Buffer>): Download {
  return {
    url: url.href,
    bytes: data,
    charset: /charset="?([\w-]+)/i.exec(String(headers['content-type']))?.[1],
    isUnchanged: status === 304,
    etag: headers.etag ?? null,
    lastModified: headers['last-modified'] ?? null,
  };
}

async function follow(start: URL, options: DownloadOptions): Promise<Download> {
  const isConditional = options.validators?.etag || options.validators?.lastModified;
  let url = start;
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects += 1) {
    const response = await request(url, options);
    if (response.status === 200 || (response.status === 304 && isConditional)) {
      return downloadOf(url, response);
    }
    if (!REDIRECTS.includes(response.status)) throw refusalOf(response);
    const next = webAddress(response.headers.location, url);
    if (!next) throw new ReadProblem('This address redirects to something that is not on the web.');
    url = next;
  }
  throw new ReadProblem(`This address redirects more than ${MOST_REDIRECTS} times.`);
}

function explain(error: unknown): ReadProblem {
  const cause = rootCause(error);
  if (cause instanceof ReadProblem) return cause;
  if (cause instanceof Error && cause.message.includes('maxContentLength')) {
    return new ReadProblem(`This file is larger than ${MOST_MEGABYTES} MB.`);
  }
  const known = CAUSES.find(([codes]) => codes.test(errorCode(error) ?? ''));
  return new ReadProblem(known?.[1] ?? 'The site could not be reached.');
}

/** The time limit spans all redirects. */
export async function download(url: URL, options: DownloadOptions): Promise<Download> {
  const { timeLimitMs = TIME_LIMIT_MS } = options;
  const deadline = AbortSignal.timeout(timeLimitMs);
  try {
    return await follow(url, { ...options, signal: AbortSignal.any([options.signal, deadline]) });
  } catch (error) {
    if (!deadline.aborted) throw explain(error);
    throw new ReadProblem(`The site took more than ${timeLimitMs / SECOND_MS} seconds to answer.`);
  }
}
