import { LONGEST } from '@opinion-spectrum/contract';
import { countCharacters } from '@opinion-spectrum/contract/rules';
import { type ReactNode, useState } from 'react';

import type { Prompt } from '@/components/editor/sheets/use-prompt';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { changeLabels } from '@/lib/editor/draft-fields';

type Answer = 'note' | 'none';

type Correction = {
  /** The changes that readers should hear of, as paths. */
  changes: string[];
  newestNote: string | null;
  typedNote: string;
  onType: (note: string) => void;
};

export function correctionPrompt(correction: Correction): Prompt<Answer> {
  return {
    title: 'Tell readers what changed',
    body: (answer) => <CorrectionForm {...correction} onAnswer={answer} />,
    choices: [],
  };
}

function noteProblem(note: string, newestNote: string | null): string | undefined {
  if (!note) return 'Say what was wrong.';
  if (note === newestNote) return 'Readers already have this note. Say what is new.';
  if (countCharacters(note) > LONGEST.correction)
    return `Use at most ${LONGEST.correction} characters.`;
  return undefined;
}

function CorrectionForm(props: Correction & { onAnswer: (answer: Answer) => void }): ReactNode {
  const { changes, onAnswer } = props;
  const [note, setNote] = useState(props.typedNote);
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setNote(text);
    setError(undefined);
    props.onType(text);
  }

  function submit(): void {
    const problem = noteProblem(note.trim(), props.newestNote);
    if (problem) setError(problem);
    else onAnswer('note');
  }

  return (
    <>
      {changes.length > 0 && <Text>You changed: {changeLabels(changes)}.</Text>}
      <TextField
        label="Correction note"
        hint="It stays on the topic for good, with today's date."
        value={note}
        onChangeText={type}
        error={error}
        counter={{ used: countCharacters(note.trim()), most: LONGEST.correction }}
        multiline
      />
      <Button label="Save with this note" onPress={submit} />
      <Button
        label={changes.length > 0 ? 'It was only a typo' : 'Save without a note'}
        kind="secondary"
        onPress={() => onAnswer('none')}
      />
    </>
  );
}
