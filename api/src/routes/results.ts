import type { resultCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { markFlagsSeen } from '../storage/results/activity';
import { readResults } from '../storage/results/results';
import { accessOf } from './editor';

export function resultRoutes({ storage }: Services): Handlers<typeof resultCalls> {
  return {
    'GET /editor/topics/:id/results': (call) => readResults(storage, accessOf(call)),
    'PUT /editor/topics/:id/flags-seen': (call) =>
      markFlagsSeen(storage, accessOf(call), new Date(call.body.upTo)),
  };
}
