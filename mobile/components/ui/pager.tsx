import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnUI } from 'react-native-worklets';

import { useLayout } from '@/hooks/ui/use-layout';
import { usePagerDrag } from '@/hooks/ui/use-pager-drag';
import { usePagerInput } from '@/hooks/ui/use-pager-input';
import {
  glideTo,
  jumpTo,
  type PagerMotion,
  renumber,
  usePagerMotion,
} from '@/hooks/ui/use-pager-motion';

import { Inert } from './inert';
import { deckLayout, stripLayout } from './pager-layouts';

type PagerProps<Item> = {
  /** At least one. They may change freely: the page in view is followed by its key. */
  items: Item[];
  keyOf: (item: Item) => string;
  index: number;
  onIndexChange: (index: number) => void;
  renderItem: (item: Item, page: { index: number; active: boolean }) => ReactNode;
  /** A strip moves on when dragged to the left, a deck when dragged to the right. */
  layout?: 'strip' | 'deck';
  /** For a control that follows the pager, or moves it, on the UI thread. */
  motion?: PagerMotion;
  /** A swipe or key asked for the page before the first or after the last. */
  onPastEnd?: () => void;
  testID?: string;
};

/** The carousel mounts one page fewer than this on each side of the one in view. */
const STRIP_WINDOW = 2;

/** Fills its parent, and turns one page at a time by drag, flick or arrow key. */
export function Pager<Item>(props: PagerProps<Item>): ReactNode {
  const { items, keyOf, index, onIndexChange, renderItem, onPastEnd } = props;
  const isDeck = props.layout === 'deck';
  const { columnWidth: width } = useLayout();
  const [height, setHeight] = useState<number>();
  const ownMotion = usePagerMotion(index);
  const motion = props.motion ?? ownMotion;
  const frame = useRef<View>(null);
  const keys = items.map(keyOf);
  /** The page that `motion` was last sent to. */
  const shown = useRef({ index, key: keys[index] });
  const lastAsked = useRef(keys[index]);

  useLayoutEffect(() => {
    const from = keys.findIndex((key) => key === shown.current.key);
    // Just after a swipe, `index` may not have caught up. That is no request to go back.
    const to = from >= 0 && keys[index] === lastAsked.current ? from : index;
    const shift = from - shown.current.index;
    lastAsked.current = keys[index];
    shown.current = { index: to, key: keys[to] };

    const passesUnmounted = !isDeck && Math.abs(to - from) >= STRIP_WINDOW;
    if (from < 0 || passesUnmounted) return scheduleOnUI(jumpTo, motion, to);
    if (shift !== 0) scheduleOnUI(renumber, motion, shift);
    if (to !== from) scheduleOnUI(glideTo, motion, to);
  }, [index, isDeck, keys, motion]);

  function askFor(page: number): void {
    if (page in items) onIndexChange(page);
    else onPastEnd?.();
  }

  function onSwipe(page: number): void {
    if (page in items) shown.current = { index: page, key: keys[page] };
    askFor(page);
  }

  const wiring = usePagerDrag({ motion, width, lastPage: items.length - 1, isDeck, onSwipe });
  usePagerInput(frame, (step) => askFor(index + step));

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    // A screen under another has no size in a browser.
    if (nativeEvent.layout.height > 0) setHeight(nativeEvent.layout.height);
  }

  return (
    <View
      ref={frame}
      tabIndex={-1}
      testID={props.testID}
      onLayout={measure}
      style={styles.fill}
      {...{ dataSet: { pager: '' } }}
    >
      <Carousel
        {...wiring}
        data={items}
        keyExtractor={keyOf}
        defaultIndex={index}
        itemSize={width}
        renderWindowSize={isDeck ? items.length : STRIP_WINDOW}
        itemAnimation={isDeck ? deckLayout(width, motion.origin) : stripLayout(width)}
        style={{ position: 'absolute', width, height: height ?? '100%' }}
        renderItem={(page) => (
          <Inert when={page.index !== index} style={styles.fill}>
            {renderItem(page.item, { index: page.index, active: page.index === index })}
          </Inert>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
