// Lets a worker thread run TypeScript source. On Node 20, `--import tsx` does nothing there.
import { register } from 'tsx/esm/api';

register();
