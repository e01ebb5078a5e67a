import { createContext, type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';

import type { DraftForm, Failure, FieldPath } from '@/components/editor/saving/form-errors';
import { slotIndexOf, slotProgress } from '@/lib/editor/slots';

/** Puts the cursor in a field, wherever in the form it is. */
export const GoToField = createContext<(path: FieldPath) => void>(() => undefined);

export type OpenSlots = { indexes: number[]; toggle: (index: number) => void };

type FieldFocus = {
  anchors: Map<string, View>;
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  goTo: (path: FieldPath) => void;
  openSlots: OpenSlots;
};

/**
 * On the way to a field its slot opens, as do those with errors. Finished ones fold, unless mending
 * an error may need them.
 */
function slotsOpenAt(form: DraftForm, path: FieldPath, open: number[]): number[] {
  const isMending = form.getFieldState(path).invalid;
  return form.getValues('opinions').flatMap((slot, index) => {
    const isNeeded = index === slotIndexOf(path) || form.getFieldState(`opinions.${index}`).invalid;
    const staysOpen = open.includes(index) && (isMending || slotProgress(slot) !== 'finished');
    return isNeeded || staysOpen ? index : [];
  });
}

/** Which opinion slots are open, and the way to the next field or the first error. */
export function useFieldFocus(form: DraftForm, failure: Failure | null): FieldFocus {
  const [anchors] = useState(() => new Map<string, View>());
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [target, setTarget] = useState<{ path: FieldPath } | null>(null);
  const [indexes, setIndexes] = useState(() => [
    form.getValues('opinions').findIndex((slot) => slotProgress(slot) === 'begun'),
  ]);
  // Room for what stands above the field, such as an excerpt. The keyboard must not change it.
  const [headroom] = useState(useWindowDimensions().height / 6);

  const goTo = useCallback(
    (path: FieldPath) => {
      setIndexes((open) => slotsOpenAt(form, path, open));
      setTarget({ path });
    },
    [form],
  );

  const [shownFailure, setShownFailure] = useState(failure);
  if (failure !== shownFailure) {
    setShownFailure(failure);
    if (failure?.firstPath) goTo(failure.firstPath);
  }

  useEffect(() => {
    if (!target || !content.current) return;
    form.setFocus(target.path);
    anchors.get(target.path)?.measureLayout(content.current, (_x, y) => {
      scroller.current?.scrollTo({ y: Math.max(0, y - headroom), animated: false });
    });
  }, [target, form, anchors, headroom]);

  function toggle(index: number): void {
    setIndexes((open) =>
      open.includes(index) ? open.filter((other) => other !== index) : [...open, index],
    );
  }

  return { anchors, scroller, content, goTo, openSlots: { indexes, toggle } };
}
