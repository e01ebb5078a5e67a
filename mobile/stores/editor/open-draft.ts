import type { EditorTopic } from '@opinion-spectrum/contract';
import { createStore, type StoreApi } from 'zustand';

import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { deviceStorage } from '@/lib/device/device-storage';
import { type ChangedLink, changedLinks, noteBulletLinks } from '@/lib/editor/changed-links';
import { type DraftValues, draftValues, hasSameContent } from '@/lib/editor/draft-values';
import {
  type Conflict,
  holdsEdit,
  mergeDrafts,
  replayEdit,
  replayEditAsking,
  type Side,
} from '@/lib/editor/merge-drafts';
import { type SaveOptions, saveTopic } from '@/lib/editor/topic-writes';

import {
  findWork,
  forgetWork,
  keepWork,
  rereadWork,
  type UnsavedWork,
  useUnsavedWorkStore,
} from './unsaved-work';

export type DraftStatus = {
  base: EditorTopic | null;
  isUnsaved: boolean;
  /** False when the device's storage refused the unsaved work. */
  isKept: boolean;
};

export function untouchedWork(
  editorId: string,
  topicId: string,
  base: EditorTopic | null,
): UnsavedWork {
  return { editorId, topicId, base, values: draftValues(base) };
}

function isUnsaved({ base, values, sent }: UnsavedWork): boolean {
  return sent !== undefined || !hasSameContent(draftValues(base), values);
}

/**
 * One form's topic. Every change is on the device until the server is known to have it, and all
 * forms of one topic on a device, in whichever tab, share those changes.
 */
export class OpenDraft {
  readonly editorId: string;
  readonly topicId: string;
  readonly status: StoreApi<DraftStatus>;
  private work: UnsavedWork;
  private show?: (values: DraftValues) => void;

  constructor(work: UnsavedWork) {
    this.work = work;
    this.editorId = work.editorId;
    this.topicId = work.topicId;
    this.status = createStore<DraftStatus>(() => ({
      base: work.base,
      isUnsaved: isUnsaved(work),
      isKept: true,
    }));
  }

  get base(): EditorTopic | null {
    return this.work.base;
  }

  get values(): DraftValues {
    return this.work.values;
  }

  get changedLinks(): ChangedLink[] {
    return changedLinks(this.base, this.values, this.work.bulletLinks ?? []);
  }

  /** Calls back with values that came from anywhere but this form. Returns the way to stop. */
  watch(show: (values: DraftValues) => void): () => void {
    this.show = show;
    return useUnsavedWorkStore.subscribe(() => this.followDevice());
  }

  /** Takes what the editor typed. False if these are the values that it already has. */
  change(typed: DraftValues): boolean {
    const base = this.values;
    if (JSON.stringify(typed) === JSON.stringify(base)) return false;
    this.catchUpWithDevice();
    const bulletLinks = noteBulletLinks(base, typed, this.work.bulletLinks ?? []);
    if (this.values === base) {
      this.keep({ values: typed, bulletLinks });
    } else {
      const values = mergeDrafts({ base, mine: typed, theirs: this.values }, () => 'mine');
      this.replace({ values, bulletLinks });
    }
    return true;
  }

  /** Moves the unsaved changes onto a newer version. False if a conflict was left unanswered. */
  async mergeWith(
    topic: EditorTopic | null,
    ask: (conflict: Conflict) => Promise<Side | null>,
  ): Promise<boolean> {
    const { work } = this;
    if (!topic) {
      this.keep({ base: null });
      return true;
    }
    const merged = await replayEditAsking(work, topic, ask);
    if (merged) this.rebase(topic, work.values, merged);
    return merged !== null;
  }

  /** Takes a newer version that lacks none of this form's changes and needs no explaining. */
  follow(topic: EditorTopic): void {
    const { base, sent, values } = this.work;
    if (!base || topic.updatedAt <= base.updatedAt) return;
    if (!(sent || topic.state === base.state) || !holdsEdit(topic, this.work)) return;
    this.rebase(
      topic,
      values,
      replayEdit(this.work, topic, () => 'mine'),
    );
  }

  /** Notes a change of state that this editor made. The next save merges whatever else is new. */
  noteState({ state, wasLive }: EditorTopic): void {
    this.catchUpWithDevice();
    if (this.base) this.keep({ base: { ...this.base, state, wasLive } });
  }

  /** Drops the unsaved changes. */
  reset(topic: EditorTopic | null): void {
    this.replace({ base: topic, values: draftValues(topic), sent: undefined, bulletLinks: [] });
  }

  async save(values: DraftValues, options: SaveOptions = {}): Promise<EditorTopic> {
    // A new topic is first made a draft, which it stays if the step is refused.
    if (!this.base && options.step) await this.save(values);
    const { base, sent } = this.work;
    this.keep({ sent: values });
    try {
      const saved = await saveTopic(this, { base, sent, values }, options);
      this.rebase(saved, values, draftValues(saved));
      this.keep({ bulletLinks: [] });
      return saved;
    } catch (error) {
      this.catchUpWithDevice();
      if (!isOutcomeUnknown(error)) this.keep({ sent });
      throw error;
    }
  }

  /** The values `from` have become `to`. Whatever was typed meanwhile stays. */
  private rebase(base: EditorTopic, from: DraftValues, to: DraftValues): void {
    this.catchUpWithDevice();
    const values = mergeDrafts({ base: from, mine: this.values, theirs: to }, () => 'mine');
    this.replace({ base, values, sent: undefined });
  }

  private catchUpWithDevice(): void {
    rereadWork();
    this.followDevice();
  }

  private followDevice(): void {
    const kept = findWork(this);
    if (kept && kept !== this.work) {
      this.take(kept);
      this.show?.(kept.values);
    } else if (!kept && isUnsaved(this.work)) {
      // Another form has saved or discarded these changes, and only the server knows which.
      this.take({ ...this.work, sent: this.values });
    }
  }

  private take(work: UnsavedWork): void {
    this.work = work;
    this.status.setState({ base: work.base, isUnsaved: isUnsaved(work) });
  }

  private keep(changes: Partial<UnsavedWork>): void {
    this.take({ ...this.work, ...changes });
    if (isUnsaved(this.work)) keepWork(this.work);
    else forgetWork(this);
    void deviceStorage.flush().then((isKept) => this.status.setState({ isKept }));
  }

  private replace(changes: Partial<UnsavedWork>): void {
    this.keep(changes);
    this.show?.(this.values);
  }
}
