import type { Category, Topic } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { COVER_ART } from '@/constants/cover';
import { GUTTER, RADIUS, SPACE } from '@/constants/scales';
import { useIsOnline } from '@/hooks/ui/use-is-online';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/hooks/ui/use-theme';
import { pictureUrl } from '@/lib/pictures/picture-url';

import { CoverArt } from './cover-art';
import { CoverImage } from './cover-image';

type TopicCoverProps = { picture?: Topic['picture']; category: Category | null; height: number };

const LARGEST_CREDIT_SCALE = 1.3;

/** The topic's picture and its credit, or else a drawing of the same size, so that no text moves. */
export function TopicCover({ picture, category, height }: TopicCoverProps): ReactNode {
  const styles = useStyles();
  const { columnWidth } = useLayout();
  const isOnline = useIsOnline();
  const url = picture && pictureUrl(picture, columnWidth - 2 * GUTTER);
  // A picture that failed is tried again when the connection changes.
  const attempt = `${url} ${isOnline}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();

  return (
    <View style={[styles.cover, { minHeight: height }]}>
      {picture && url && failedAttempt !== attempt ? (
        <>
          <CoverImage src={url} alt={picture.alt} onError={() => setFailedAttempt(attempt)} />
          {picture.credit ? (
            <Text variant="chip" maxFontSizeMultiplier={LARGEST_CREDIT_SCALE} style={styles.credit}>
              {picture.credit}
            </Text>
          ) : null}
        </>
      ) : (
        category && <CoverArt category={category} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  credit: {
    overflow: 'hidden',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopLeftRadius: RADIUS.chip,
    color: COVER_ART.ink,
    backgroundColor: COVER_ART.creditGround,
  },
}));
