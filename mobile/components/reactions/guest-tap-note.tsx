import { CHOICE_LABELS } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { discardGuestTap, useGuestTap } from '@/hooks/reactions/guest-tap';
import { topicNameOf } from '@/lib/reactions/tap-messages';

import { CHOICE_ICONS } from './choice-icons';

/** Shows whoever signs in the reaction that will be saved as theirs. */
export function GuestTapNote(): ReactNode {
  const tap = useGuestTap();
  if (!tap) return null;
  return (
    <Banner
      icon={CHOICE_ICONS[tap.choice]}
      message={`Signing in saves “${CHOICE_LABELS[tap.choice]}” for an opinion in ${topicNameOf(tap)}`}
      action={{ label: "Don't save", onPress: discardGuestTap }}
    />
  );
}
