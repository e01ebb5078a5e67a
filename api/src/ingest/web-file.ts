import { decodeBuffer } from 'encoding-sniffer';

/** Plain data, so that it can be sent to a worker. `charset` is the HTTP header's. */
export type WebFile = { url: string; bytes: Uint8Array; charset?: string };

/** What a byte becomes when it is not valid in the file's encoding. */
export const UNREADABLE_CHARACTER = '\uFFFD';

export function textOf({ bytes, charset }: Omit<WebFile, 'url'>): string {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
}
