import { type ReactNode, useRef, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';

import { FormSheet } from './form-sheet';

export type Prompt<Answer> = {
  title: string;
  /** A body with controls of its own is a function, which gets the way to answer. */
  body: ReactNode | ((answer: (answer: Answer) => void) => ReactNode);
  choices: (Pick<ButtonProps, 'label' | 'kind' | 'destructive'> & { answer: Answer })[];
};

/** Resolves to null if the editor closes the sheet. */
export type Ask = <Answer>(question: Prompt<Answer>) => Promise<Answer | null>;

const SHEET_GAP_MS = 400;

/** A pause between two sheets, so that a double tap on the first cannot answer the second. */
export function sheetGap(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, SHEET_GAP_MS));
}

/** A question with more answers than yes and no. Render `sheet` in the form. */
export function usePrompt(): { ask: Ask; sheet: ReactNode } {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const gap = useRef<Promise<void>>(null);

  async function ask<Answer>({ title, body, choices }: Prompt<Answer>): Promise<Answer | null> {
    await gap.current;
    return new Promise((resolve) => {
      function close(answer: Answer | null): void {
        setSheet(null);
        gap.current = sheetGap();
        resolve(answer);
      }
      const buttons = choices.map(({ answer, ...button }) => (
        <Button key={button.label} {...button} onPress={() => close(answer)} />
      ));
      setSheet(
        <FormSheet title={title} onClose={() => close(null)} footer={buttons.length > 0 && buttons}>
          {typeof body === 'function' ? body(close) : body}
        </FormSheet>,
      );
    });
  }

  return { ask, sheet };
}
