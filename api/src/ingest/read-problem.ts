/** Why a feed, page or file could not be read, in words for an editor. */
export class ReadProblem extends Error {
  constructor(
    message: string,
    /** The site's Retry-After header, if it sent one. */
    readonly retryAfter?: string,
  ) {
    super(message);
  }
}
