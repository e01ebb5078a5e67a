import type { Source } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useFeedChange } from '@/hooks/feeds/feeds';
import { feedFailure, nameFeed } from '@/lib/feeds/feed-changes';

type RenameSheetProps = { feed: Source; visible: boolean; onClose: () => void };

export function RenameSheet({ feed, visible, onClose }: RenameSheetProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  const name = typed ?? feed.name ?? '';
  const { mutate, error, isPending } = useFeedChange((sent: string) => nameFeed(feed.id, sent));

  function save(): void {
    mutate(name, {
      onSuccess() {
        setTyped(undefined);
        onClose();
      },
    });
  }

  return (
    <Sheet
      visible={visible}
      title="Name this feed"
      onClose={onClose}
      footer={<Button label="Save name" busy={isPending} onPress={save} />}
    >
      <TextField
        label="Feed name"
        hint="Its articles get this as their publication. Leave it empty to use the feed's own title."
        value={name}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={error ? feedFailure(error) : undefined}
      />
    </Sheet>
  );
}
