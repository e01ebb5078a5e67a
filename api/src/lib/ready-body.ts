import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** The default, 11, takes a hundred times as long for a tenth fewer bytes. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const COMPRESSORS = {
  br: (bytes: Buffer): Promise<Buffer> => promisify(brotliCompress)(bytes, BROTLI),
  gzip: (bytes: Buffer): Promise<Buffer> => promisify(gzip)(bytes),
};

export type Encoding = keyof typeof COMPRESSORS;

/** An answer that is the same for everyone: encoded once, and compressed once when first asked. */
export class ReadyBody {
  readonly bytes: Buffer;
  /** A weak ETag, since every encoding shares it. */
  readonly etag: string;
  private readonly packed: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(
    text: string,
    readonly contentType: string,
  ) {
    this.bytes = Buffer.from(text);
    this.etag = `W/"${hash('sha256', this.bytes, 'base64url').slice(0, 22)}"`;
  }

  compressed(encoding: Encoding): Promise<Buffer> {
    return (this.packed[encoding] ??= COMPRESSORS[encoding](this.bytes));
  }
}

export function readyJson(value: unknown): ReadyBody {
  return new ReadyBody(JSON.stringify(value), 'application/json');
}

export function readyHtml(page: string): ReadyBody {
  return new ReadyBody(page, 'text/html; charset=utf-8');
}
