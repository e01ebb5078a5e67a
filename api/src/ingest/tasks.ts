import { readOpml } from './feeds/opml';
import { readFeed } from './feeds/read-feed';
import { readArticlePage } from './pages/article-page';
import { feedLinksIn } from './pages/feed-links';
import { ReadProblem } from './read-problem';
import { groupStories } from './stories/group-stories';

/** The work that is too slow for the serving thread. */
const TASKS = { readFeed, readOpml, feedLinksIn, readArticlePage, groupStories };

export type Tasks = typeof TASKS;
export type Outcome<Result> = { result: Result } | { problem: string };

/** A problem is returned, since an error loses its class between threads. */
export function runTask({ name, input }: { name: keyof Tasks; input: never }): Outcome<unknown> {
  try {
    return { result: TASKS[name](input) };
  } catch (error) {
    if (error instanceof ReadProblem) return { problem: error.message };
    throw error;
  }
}
