import type * as z from 'zod';

import type { Access, ParamsOf } from './call';
import { accountCalls } from './accounts';
import { editorCalls } from './editor';
import { feedCalls } from './feeds';
import { flagCalls } from './flags';
import { healthCalls } from './health';
import { noticeCalls } from './notices';
import { pictureCalls } from './pictures';
import { publicationCalls } from './publication';
import { reactionCalls } from './reactions';
import { resultCalls } from './results';
import { searchCalls } from './search';
import { settingsCalls } from './settings';
import { topicCalls } from './topics';

export type * from './call';
export {
  accountCalls,
  editorCalls,
  feedCalls,
  flagCalls,
  healthCalls,
  noticeCalls,
  pictureCalls,
  publicationCalls,
  reactionCalls,
  resultCalls,
  searchCalls,
  settingsCalls,
  topicCalls,
};

export const CALLS = {
  ...accountCalls,
  ...editorCalls,
  ...feedCalls,
  ...flagCalls,
  ...healthCalls,
  ...noticeCalls,
  ...pictureCalls,
  ...publicationCalls,
  ...reactionCalls,
  ...resultCalls,
  ...searchCalls,
  ...settingsCalls,
  ...topicCalls,
};

type AllCalls = typeof CALLS;
export type CallName = keyof AllCalls;

export type CallWith<Who extends Access> = {
  [Name in CallName]: AllCalls[Name]['access'] extends Who ? Name : never;
}[CallName];

type Sent<Call, Part extends string> =
  Call extends Record<Part, infer Schema>
    ? Record<Part, z.input<Schema>>
    : Partial<Record<Part, never>>;

type Senders = {
  [Name in CallName]: (
    input: ParamsOf<Name> &
      Sent<AllCalls[Name], 'query'> &
      Sent<AllCalls[Name], 'body'> &
      (AllCalls[Name] extends { file: object } ? { file: ArrayBuffer } : unknown),
  ) => void;
};

/** What a client sends. Where the name is one of several, the input must suit them all. */
export type InputOf<Name extends CallName> = Senders[Name] extends (input: infer Input) => void
  ? Input
  : never;

export type AnswerOf<Name extends CallName> = AllCalls[Name] extends { answer: infer Schema }
  ? z.output<Schema>
  : undefined;
