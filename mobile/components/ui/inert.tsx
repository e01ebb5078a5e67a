import { createContext, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

export const InertContext = createContext(false);

/** While `when` holds, the keyboard and screen readers pass over the children. */
export function Inert({ when, ...rest }: ViewProps & { when: boolean }): ReactNode {
  const isParentHidden = use(InertContext);
  return (
    <InertContext value={when || isParentHidden}>
      <View {...rest} aria-hidden={when} {...{ inert: when }} />
    </InertContext>
  );
}
