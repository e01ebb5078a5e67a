import { FeedsScreen } from '@/components/feeds/feeds-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(FeedsScreen);
