import { CATEGORIES, categoryLabel } from '@opinion-spectrum/contract';
import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/hooks/ui/use-theme';
import type { DraftValues } from '@/lib/editor/draft-values';

import { FieldAnchor } from './field-anchors';
import { useFieldBox } from './field-box';

export function CategoryField(): ReactNode {
  const styles = useFieldBox();
  const { colors } = useTheme();
  const { field, fieldState } = useController<DraftValues, 'category'>({ name: 'category' });
  const { value, onChange } = field;

  return (
    <FieldAnchor path="category">
      <Text variant="label">Category</Text>
      <View style={[styles.box, fieldState.invalid && styles.refused]}>
        <Picker
          accessibilityLabel="Category"
          prompt="Category"
          selectedValue={value ?? ''}
          onValueChange={(category) => onChange(category || null)}
          dropdownIconColor={colors.accent}
          itemStyle={styles.wheelItem}
          style={styles.control}
        >
          <Picker.Item label="Choose a category" value="" />
          {CATEGORIES.map((category) => (
            <Picker.Item key={category} label={categoryLabel(category)} value={category} />
          ))}
        </Picker>
      </View>
      <ErrorText message={fieldState.error?.message} />
    </FieldAnchor>
  );
}
