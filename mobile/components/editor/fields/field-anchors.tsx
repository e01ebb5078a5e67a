import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/scales';

/** Each field's box by its path, so that the form can scroll to an error. */
export const FieldAnchors = createContext(new Map<string, View>());

export function FieldAnchor({ path, children }: { path: string; children: ReactNode }): ReactNode {
  const anchors = useContext(FieldAnchors);

  function register(view: View): () => void {
    anchors.set(path, view);
    return () => void anchors.delete(path);
  }

  return (
    <View ref={register} collapsable={false} style={styles.field}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
