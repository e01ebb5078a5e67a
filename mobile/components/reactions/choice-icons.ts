import type { Choice } from '@opinion-spectrum/contract';

import type { IconSource } from '@/constants/glyphs';

export const CHOICE_ICONS: Record<Choice, IconSource> = {
  strong_support: 'strongSupport',
  support_some: 'supportSome',
  not_full_picture: 'notFullPicture',
  disagree: 'disagree',
  strong_oppose: 'strongOppose',
};
