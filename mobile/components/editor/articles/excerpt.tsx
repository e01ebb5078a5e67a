import { siteOf } from '@opinion-spectrum/contract';
import { tidyLink } from '@opinion-spectrum/contract/rules';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { BORDER, SPACE } from '@/constants/scales';
import { useExcerpt } from '@/hooks/editor/articles';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { DraftValues } from '@/lib/editor/draft-values';

/** The article's own opening words, to write the bullets beside. They are never saved. */
export function Excerpt({ index }: { index: number }): ReactNode {
  const styles = useStyles();
  const { control, getValues } = useFormContext<DraftValues>();
  const link = tidyLink(useWatch({ control, name: `opinions.${index}.url` }) ?? '');
  // Fetched for a slot that opens with bullets to write. A new link is looked up by its own field.
  const [linkAtOpening] = useState(() =>
    getValues(`opinions.${index}.bullets`).every(Boolean) ? null : link,
  );
  const excerpt = useExcerpt(link, link === linkAtOpening && siteOf(link) !== '');
  if (!excerpt) return null;

  return (
    <View style={styles.excerpt}>
      <Text variant="hintStrong" color="muted">
        Excerpt, for editors only
      </Text>
      <Text variant="hint" selectable>
        {excerpt}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  excerpt: {
    gap: SPACE.xs,
    paddingStart: SPACE.md,
    borderStartWidth: BORDER.thick,
    borderColor: colors.outline,
  },
}));
