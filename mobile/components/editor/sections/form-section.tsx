import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/scales';

type FormSectionProps = { title: string; hint: string; children: ReactNode };

export function FormSection({ title, hint, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
        <Text variant="hint" color="muted">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.lg }, heading: { gap: SPACE.xs } });
