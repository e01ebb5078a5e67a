import { ResultsScreen } from '@/components/results/results-screen';
import { forEditors } from '@/components/shell/editors-only';

export default forEditors(ResultsScreen);
