import type { TextStyle } from 'react-native';

/** Paper holds a label to one line. A phone cannot lift that, so there the label's growth is capped. */
export const WRAPPING_LABEL: TextStyle = { flexShrink: 1 };
