/** Why a feed could not be read, in words for an editor. */
export class FeedProblem extends Error {}
