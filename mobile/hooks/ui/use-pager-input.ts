import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones need nothing here: a pan cancels the press beneath it, and there are no arrow keys. */
export function usePagerInput(
  _frame: RefObject<View | null>,
  _onArrowKey: (step: number) => void,
): void {}
