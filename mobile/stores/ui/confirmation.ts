import { create } from 'zustand';

export type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type OpenConfirmation = Confirmation & { onAnswer: (confirmed: boolean) => void };

export const useConfirmationStore = create<{ open: OpenConfirmation | null }>(() => ({
  open: null,
}));

/** Asks in a dialog, on every platform. Dismissing it answers no. */
export function askToConfirm(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().open?.onAnswer(false);
  return new Promise((resolve) => {
    const onAnswer = (confirmed: boolean): void => {
      useConfirmationStore.setState({ open: null });
      resolve(confirmed);
    };
    useConfirmationStore.setState({ open: { ...confirmation, onAnswer } });
  });
}
