import { router, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { errorMessage, hasStatus } from '@/lib/api/api-error';
import { haptics } from '@/lib/platform/haptics';
import { showMessage } from '@/stores/messages';

import { clearMendedErrors, type Failure, showProblems } from './form-errors';
import {
  type Desk,
  InvalidDraft,
  snapshotOf,
  TOPIC_ACTIONS,
  type TopicAction,
} from './topic-actions';

export type TopicActions = {
  run: (action: TopicAction) => void;
  running: TopicAction | null;
  failure: Failure | null;
};

const NOT_DONE: Record<TopicAction, string> = {
  save: 'Not saved.',
  schedule: 'Not scheduled.',
  publish: 'Not published.',
  withdraw: 'Not withdrawn.',
  discard: 'Not discarded.',
};

function failureOf({ form }: Desk, action: TopicAction, error: unknown): Failure {
  const isInvalid = error instanceof InvalidDraft || hasStatus(error, 422);
  const failure = isInvalid ? showProblems(form, error.fields) : { message: '' };
  return { ...failure, message: `${NOT_DONE[action]} ${failure.message || errorMessage(error)}` };
}

/** Runs one action at a time, and keeps every change to the form on the device meanwhile. */
export function useTopicActions(desk: Desk): TopicActions {
  const { form, draft } = desk;
  const navigation = useNavigation();
  const [running, setRunning] = useState<TopicAction | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunning = useRef(false);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback() {
          if (!draft.change(snapshotOf(form))) return;
          setFailure(null);
          void clearMendedErrors(form);
        },
      }),
    [form, draft],
  );

  async function run(action: TopicAction): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunning(action);
    setFailure(null);
    form.clearErrors();

    const outcome = await TOPIC_ACTIONS[action](desk).catch((error: unknown) => {
      const refusal = failureOf(desk, action, error);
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

  return { run: (action) => void run(action), running, failure };
}
