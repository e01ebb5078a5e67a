import { PublicationScreen } from '@/components/editor/publication/publication-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(PublicationScreen);
