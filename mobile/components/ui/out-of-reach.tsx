import { createContext, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

export const OutOfReachContext = createContext(false);

/** While `when` holds, the keyboard and screen readers pass over the children. */
export function OutOfReach({ when, ...rest }: ViewProps & { when: boolean }): ReactNode {
  const isParentHidden = use(OutOfReachContext);
  return (
    <OutOfReachContext value={when || isParentHidden}>
      <View {...rest} aria-hidden={when} {...{ inert: when }} />
    </OutOfReachContext>
  );
}
