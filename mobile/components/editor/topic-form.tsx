import { LONGEST } from '@opinion-spectrum/contract';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/scales';
import { useEditorTopic } from '@/hooks/editor/editor-topics';
import { usePictureUpload } from '@/hooks/pictures/use-picture-upload';
import { useLayout } from '@/hooks/ui/use-layout';
import type { DraftValues } from '@/lib/editor/draft-values';
import { stageOf } from '@/lib/editor/topic-stage';
import type { OpenDraft } from '@/stores/editor/open-draft';
import { showMessage } from '@/stores/ui/messages';

import { StageTag } from './list/stage-tag';
import { CategoryField } from './fields/category-field';
import { DraftTextField } from './fields/draft-text-field';
import { FactsSection } from './sections/facts-section';
import { FieldAnchors } from './fields/field-anchors';
import { GoToField, useFieldFocus } from './fields/use-field-focus';
import { OpinionsSection } from './sections/opinions-section';
import { PictureSection } from './sections/picture-section';
import { PlacementSection } from './sections/placement-section';
import { PreviewRail, PreviewSheet } from './preview';
import { PublishingSection } from './sections/publishing-section';
import { ReviewCard } from './review/review-card';
import { SaveBar } from './save-bar';
import { usePrompt } from './sheets/use-prompt';
import { useTopicActions } from './saving/use-topic-actions';

/** Nothing here watches the text, so a keystroke renders only its own field. */
export function TopicForm({ draft }: { draft: OpenDraft }): ReactNode {
  const form = useForm<DraftValues>({ defaultValues: draft.values });
  const status = useStore(
    draft.status,
    useShallow((state) => state),
  );
  const topic = useEditorTopic(draft.topicId, status.base !== null).data ?? status.base;
  const stage = stageOf(topic);
  const { ask, sheet } = usePrompt();
  const pending = useTopicActions({ form, draft, topic, ask });
  const upload = usePictureUpload(draft.topicId, (fileId) => {
    const picture = { fileId, alt: '', credit: '' };
    form.setValue('picture', picture);
    // The editor may have left the form without waiting.
    draft.change({ ...draft.values, picture });
  });
  const run = upload.isUploading
    ? () => showMessage('Wait for the picture to finish uploading.')
    : pending.run;
  // No spinner shows while a prompt waits for the editor.
  const actions = { ...pending, run, running: sheet ? null : pending.running };
  const [isPreviewing, setPreviewing] = useState(false);

  const { hasRail } = useLayout();
  const { anchors, scroller, content, goTo, openSlots } = useFieldFocus(form, actions.failure);

  return (
    <FormProvider {...form}>
      <FieldAnchors value={anchors}>
        <Screen
          title={topic ? 'Edit topic' : 'New topic'}
          backTo="/editor"
          scrollRef={scroller}
          actions={
            <Button label="Preview" kind="quiet" compact onPress={() => setPreviewing(true)} />
          }
          footer={<SaveBar stage={stage} status={status} actions={actions} />}
        >
          <GoToField value={goTo}>
            <View ref={content} collapsable={false} style={styles.sections}>
              <View style={styles.basics}>
                <View style={styles.stage}>
                  <StageTag stage={stage} />
                </View>
                <DraftTextField name="title" label="Title" longest={LONGEST.title} wraps />
                <CategoryField />
                <DraftTextField
                  name="summary"
                  label="Summary"
                  hint="What the debate is, without taking a side."
                  longest={LONGEST.summary}
                  wraps
                />
              </View>
              <PictureSection upload={upload} onRemove={() => form.setValue('picture', null)} />
              <FactsSection />
              <OpinionsSection openSlots={openSlots} />
              <PlacementSection>
                <ReviewCard topic={topic} actions={actions} />
              </PlacementSection>
              <PublishingSection
                topicId={draft.topicId}
                topic={topic}
                isUnsaved={status.isUnsaved}
                actions={actions}
              />
            </View>
          </GoToField>
        </Screen>
        {hasRail && <PreviewRail topic={topic} />}
        {sheet}
        {isPreviewing && <PreviewSheet topic={topic} onClose={() => setPreviewing(false)} />}
      </FieldAnchors>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.xl },
  basics: { gap: SPACE.lg },
  stage: { flexDirection: 'row' },
});
