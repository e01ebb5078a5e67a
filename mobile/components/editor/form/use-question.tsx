import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';

import { FormSheet } from './form-sheet';

export type Question<Answer> = {
  title: string;
  body: ReactNode;
  choices: (Pick<ButtonProps, 'label' | 'kind' | 'destructive'> & { answer: Answer })[];
};

/** Resolves to null if the editor closes the sheet. */
export type Ask = <Answer>(question: Question<Answer>) => Promise<Answer | null>;

/** A question with more answers than yes and no. Render `sheet` in the form. */
export function useQuestion(): { ask: Ask; sheet: ReactNode } {
  const [sheet, setSheet] = useState<ReactNode>(null);

  function ask<Answer>({ title, body, choices }: Question<Answer>): Promise<Answer | null> {
    return new Promise((resolve) => {
      function close(answer: Answer | null): void {
        setSheet(null);
        resolve(answer);
      }
      const buttons = choices.map(({ answer, ...button }) => (
        <Button key={button.label} {...button} onPress={() => close(answer)} />
      ));
      setSheet(
        <FormSheet title={title} onClose={() => close(null)} footer={buttons}>
          {body}
        </FormSheet>,
      );
    });
  }

  return { ask, sheet };
}
