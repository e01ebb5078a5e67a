import { ReviewScreen } from '@/components/editor/review/review-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(ReviewScreen);
