import { TopicFormScreen } from '@/components/editor/topic-form-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(TopicFormScreen);
