import { create } from 'zustand';

export type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type OpenQuestion = Question & { onAnswer: (confirmed: boolean) => void };

export const useConfirmationStore = create<{ open: OpenQuestion | null }>(() => ({ open: null }));

/** Asks in a dialog, on every platform. Dismissing it answers no. */
export function askToConfirm(question: Question): Promise<boolean> {
  useConfirmationStore.getState().open?.onAnswer(false);
  return new Promise((resolve) => {
    const onAnswer = (confirmed: boolean): void => {
      useConfirmationStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmationStore.setState({ open: { ...question, onAnswer } });
  });
}
