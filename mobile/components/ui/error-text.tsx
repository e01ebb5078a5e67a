import type { ReactNode } from 'react';

import { Text } from './text';

/** Shows nothing without a message, and is read aloud when one appears. */
export function ErrorText({ message, id }: { message?: string | null; id?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text id={id} role="alert" aria-live="assertive" variant="hintStrong" color="warning">
      {message}
    </Text>
  );
}
