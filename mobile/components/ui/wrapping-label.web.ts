/** Paper holds a label to one line, which would cut it off at large text sizes. */
export const WRAPPING_LABEL = { flexShrink: 1, whiteSpace: 'normal', overflowWrap: 'anywhere' };
