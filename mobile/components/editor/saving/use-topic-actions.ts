import { router, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { isOutcomeUnknown } from '@/lib/api/write-outcome';
import { haptics } from '@/lib/platform/haptics';
import { showMessage } from '@/stores/ui/messages';

import { clearFixedErrors, type Failure, showProblems } from './form-errors';
import { type Editing, NotSent } from './save-steps';
import { runTopicAction, type TopicAction } from './topic-actions';
import { useDraftSync } from './use-draft-sync';

export type TopicActions = {
  run: (action: TopicAction) => void;
  running: TopicAction | null;
  failure: Failure | null;
};

const DONE: Record<TopicAction, string> = {
  save: 'saved',
  addCorrection: 'saved',
  askForReview: 'sent',
  settle: 'settled',
  schedule: 'scheduled',
  publish: 'published',
  withdraw: 'withdrawn',
  discard: 'discarded',
};

/** An unknown outcome holds only while the form has the version of `unknownAsOf`. */
type ActionFailure = Failure & { unknownAsOf?: string };

function failureOf({ form, draft }: Editing, action: TopicAction, error: unknown): ActionFailure {
  if (isOutcomeUnknown(error)) {
    const message = `The server hasn't said whether this was ${DONE[action]}. It is safe to try again.`;
    return { message, unknownAsOf: draft.base?.updatedAt };
  }
  const hasFields = error instanceof NotSent || hasStatus(error, 422);
  const failure = showProblems(form, hasFields ? error.fields : {});
  const cause = error instanceof NotSent ? error.message : errorMessage(error);
  return { ...failure, message: `Not ${DONE[action]}. ${failure.message || cause}` };
}

/** Runs one action at a time, and keeps every change to the form on the device meanwhile. */
export function useTopicActions(editing: Editing): TopicActions {
  const { form, draft, topic } = editing;
  const navigation = useNavigation();
  const [running, setRunning] = useState<TopicAction | null>(null);
  const [failure, setFailure] = useState<ActionFailure | null>(null);
  const isRunning = useRef(false);

  const onTyped = useCallback(() => {
    setFailure(null);
    void clearFixedErrors(form);
  }, [form]);
  useDraftSync(form, draft, onTyped);

  useEffect(() => {
    if (topic && !running) draft.follow(topic);
  }, [draft, topic, running]);

  async function run(action: TopicAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(action);
    setFailure(null);
    form.clearErrors();

    const outcome = await runTopicAction(action, editing).catch((error: unknown) => {
      const refusal = failureOf(editing, action, error);
      haptics.refuse();
      setFailure(refusal);
      // The editor may have left the form without waiting.
      if (!navigation.isFocused()) showMessage(refusal.message);
    });
    isRunning.current = false;
    setRunning(null);
    if (!outcome) return;

    haptics.success();
    showMessage(outcome.message);
    const hasMoreToSave = draft.status.getState().isUnsaved;
    if (outcome.closesForm && !hasMoreToSave && navigation.isFocused()) router.dismissTo('/editor');
  }

  const isSettled = failure?.unknownAsOf && failure.unknownAsOf !== topic?.updatedAt;
  return { run: (action) => void run(action), running, failure: isSettled ? null : failure };
}
