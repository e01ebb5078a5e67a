import { type ReaderRange, topicPath } from '@opinion-spectrum/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CardHeading, COMMON_GROUND_ICON } from '@/components/reactions/card-heading';
import { DatedLink } from '@/components/topics/dated-link';
import { Card } from '@/components/ui/card';

const LATEST = 'The last time you supported arguments from both halves of one debate.';
const NOT_YET = 'When you support arguments from both halves of one debate, it will show here.';

export function BothHalves({ latest }: { latest: ReaderRange['bothHalves'] }): ReactNode {
  return (
    <Card>
      <CardHeading
        icon={COMMON_GROUND_ICON}
        title="A point on both sides"
        hint={latest ? LATEST : NOT_YET}
      />
      {latest && (
        <DatedLink
          at={latest.at}
          title={latest.title}
          onPress={() => router.push(topicPath(latest.topicId))}
        />
      )}
    </Card>
  );
}
