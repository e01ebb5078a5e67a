import { LARGEST_PICTURE, LONGEST } from '@opinion-spectrum/contract';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Image } from 'react-native';

import { DraftTextField } from '@/components/editor/fields/draft-text-field';
import { FieldAnchor } from '@/components/editor/fields/field-anchors';
import { RemoveButton } from '@/components/editor/fields/remove-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ErrorText } from '@/components/ui/error-text';
import { RADIUS, SIZE } from '@/constants/scales';
import type { PictureUpload } from '@/hooks/pictures/use-picture-upload';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { DraftValues } from '@/lib/editor/draft-values';
import { pictureUrl } from '@/lib/pictures/picture-url';

import { FormSection } from './form-section';

type PictureSectionProps = { upload: PictureUpload; onRemove: () => void };

export function PictureSection({ upload, onRemove }: PictureSectionProps): ReactNode {
  const styles = useStyles();
  const picture = useWatch<DraftValues, 'picture'>({ name: 'picture' });
  const { errors } = useFormState<DraftValues>({ name: 'picture.fileId' });

  return (
    <FormSection
      title="Picture"
      hint={`Optional, and at most ${LARGEST_PICTURE.megabytes} MB. Readers see a wide strip from its middle.`}
    >
      <FieldAnchor path="picture.fileId">
        {!picture && (
          <Button
            label="Add a picture"
            icon="add"
            kind="secondary"
            busy={upload.isUploading}
            onPress={() => void upload.choose()}
          />
        )}
        {picture && (
          <Card>
            <Image
              accessible
              accessibilityLabel="The chosen picture"
              source={{ uri: pictureUrl(picture, SIZE.column) }}
              style={styles.picture}
            />
            <DraftTextField
              name="picture.alt"
              label="Picture description"
              hint="What it shows, for readers who cannot see it."
              longest={LONGEST.pictureAlt}
              multiline
            />
            <DraftTextField
              name="picture.credit"
              label="Picture credit (optional)"
              longest={LONGEST.pictureCredit}
            />
            <RemoveButton thing="the picture" path="picture" onRemove={onRemove} />
          </Card>
        )}
        <ErrorText message={upload.problem ?? errors.picture?.fileId?.message} />
      </FieldAnchor>
    </FormSection>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { aspectRatio: 2.4, borderRadius: RADIUS.tile, backgroundColor: colors.accentSoft },
}));
