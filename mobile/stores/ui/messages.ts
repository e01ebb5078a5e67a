import { create } from 'zustand';

export type Message = { id: number; text: string; action?: { label: string; onPress: () => void } };

const MOST_WAITING = 5;

export const useMessageStore = create<{ waiting: Message[] }>(() => ({ waiting: [] }));

/** The height of the controls at the foot of the open screen, which messages stand above. */
export const useMessageClearance = create<{ height: number }>(() => ({ height: 0 }));

let lastId = 0;

/** Shows a snackbar, after any that are already waiting. */
export function showMessage(text: string, action?: Message['action']): void {
  const message = { id: ++lastId, text, action };
  useMessageStore.setState(({ waiting }) => ({
    waiting: [...waiting.filter((other) => other.text !== text), message].slice(-MOST_WAITING),
  }));
}

export function dismissMessage(id: number): void {
  useMessageStore.setState(({ waiting }) => ({
    waiting: waiting.filter((message) => message.id !== id),
  }));
}
