import type { Article } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CheckMark } from '@/components/ui/check-mark';
import { ExternalLink } from '@/components/ui/external-link';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACE } from '@/constants/scales';
import { themedStyles } from '@/hooks/ui/use-theme';
import { dayLabel } from '@/lib/ui/dates';

import type { Ticks } from './use-ticks';

export function ArticleOption({ article, ticks }: { article: Article; ticks: Ticks }): ReactNode {
  const styles = useStyles();
  const { url, headline, publication, byline, excerpt, publishedAt } = article;
  const details = [publication, byline, publishedAt && dayLabel(publishedAt)].filter(Boolean);
  const isTicked = ticks.has(article);
  const usedBy = ticks.usedBy(article);

  return (
    <Card style={[styles.card, !isTicked && styles.unticked]}>
      <Touchable
        role="checkbox"
        label={`${headline}, ${publication}`}
        aria-checked={isTicked}
        disabled={usedBy > 0 || (!isTicked && ticks.articles.length === ticks.most)}
        onPress={() => ticks.toggle(article)}
        style={styles.row}
      >
        <Text variant="bodyStrong" style={styles.words}>
          {headline}
        </Text>
        <CheckMark checked={isTicked} />
      </Touchable>
      {excerpt ? <Text variant="hint">{excerpt}</Text> : null}
      <View style={styles.row}>
        <Text variant="hint" color="muted" style={styles.words}>
          {usedBy > 0 ? `Already opinion ${usedBy}` : details.join(' · ')}
        </Text>
        <ExternalLink url={url} label="Read" spokenLabel={`Read ${headline}`} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 0, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  unticked: { backgroundColor: colors.canvas, borderColor: colors.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
}));
