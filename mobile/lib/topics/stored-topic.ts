import type { EditorTopic, Topic } from '@opinion-spectrum/contract';

/** What a topic has gained since release 0.1.0. */
const NEWER_FIELDS = { picture: null, placement: null } satisfies Partial<Topic>;

/** A topic from the device's storage, with whatever the release that saved it did not know. */
export function completeTopic<Stored extends Topic | EditorTopic>(stored: Stored): Stored {
  const { correction: text, correctedAt: at } = stored;
  const defaults = { ...NEWER_FIELDS, corrections: text && at ? [{ text, at }] : [] };
  return { ...defaults, ...stored };
}
