import { SourcesScreen } from '@/components/editor/sources-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(SourcesScreen);
