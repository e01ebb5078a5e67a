import { EditorListScreen } from '@/components/editor/list/editor-list-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(EditorListScreen);
