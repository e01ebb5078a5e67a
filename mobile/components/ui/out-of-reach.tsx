import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** While `when` holds, the keyboard and screen readers pass over the children. */
export function OutOfReach({ when, ...rest }: ViewProps & { when: boolean }): ReactNode {
  return <View {...rest} aria-hidden={when} {...{ inert: when }} />;
}
