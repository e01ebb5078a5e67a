import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { OPACITY } from '@/constants/scales';

type StepButtonProps = {
  step: -1 | 1;
  label: string;
  isAtEnd: boolean;
  onStep: (step: number) => void;
};

/** One stop along the bar. At an end it dims but keeps the focus, which disabling would drop. */
export function StepButton({ step, label, isAtEnd, onStep }: StepButtonProps): ReactNode {
  return (
    <IconButton
      tinted
      icon={step < 0 ? 'chevronLeft' : 'chevronRight'}
      label={label}
      onPress={() => !isAtEnd && onStep(step)}
      style={isAtEnd && styles.atEnd}
    />
  );
}

const styles = StyleSheet.create({ atEnd: { opacity: OPACITY.disabled } });
