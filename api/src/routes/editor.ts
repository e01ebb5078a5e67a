import type { editorCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import { readCalendar, readEditorTopic, type TopicAccess } from '../storage/editor/editor-topics';
import { readHistory } from '../storage/editor/history';
import {
  declineReview,
  listReviews,
  placeBlind,
  readReviewProgress,
  requestReview,
} from '../storage/editor/reviews';
import { createDraft, deleteDraft, editTopic } from '../storage/editor/topic-edits';
import { listEditorTopics } from '../storage/editor/topic-list';
import {
  publishTopic,
  redateTopic,
  scheduleTopic,
  settlePlacement,
  withdrawTopic,
} from '../storage/topics/topic-states';

export function accessOf(call: { caller: { id: string }; params: { id: string } }): TopicAccess {
  return { editorId: call.caller.id, topicId: call.params.id };
}

export function editorRoutes({ storage, config }: Services): Handlers<typeof editorCalls> {
  return {
    'GET /editor/topics': ({ caller, query }) => listEditorTopics(storage.db, caller.id, query),
    'GET /editor/topics/:id': (call) => readEditorTopic(storage.db, accessOf(call)),
    'GET /editor/topics/:id/history': async (call) => ({
      changes: await readHistory(storage.db, accessOf(call)),
    }),
    'GET /editor/calendar': ({ caller, query }) =>
      readCalendar(storage.db, caller.id, new Date(query.from), new Date(query.to)),
    'POST /editor/topics': ({ caller, body }) => createDraft(storage, caller.id, body),
    'PUT /editor/topics/:id': (call) => editTopic(storage, accessOf(call), call.body),
    'DELETE /editor/topics/:id': (call) => deleteDraft(storage, accessOf(call)),
    'POST /editor/topics/:id/publish': ({ body: { publishAt, edit }, ...call }) =>
      publishTopic(storage, accessOf(call), publishAt ? new Date(publishAt) : null, edit),
    'POST /editor/topics/:id/schedule': ({ body, ...call }) =>
      scheduleTopic(storage, accessOf(call), new Date(body.publishAt), body.edit),
    'POST /editor/topics/:id/date': ({ body, ...call }) =>
      redateTopic(storage, accessOf(call), new Date(body.publishAt), body.edit),
    'POST /editor/topics/:id/withdraw': (call) => withdrawTopic(storage, accessOf(call)),
    'POST /editor/topics/:id/review': (call) =>
      requestReview(storage, accessOf(call), config.editorEmails),
    'GET /editor/topics/:id/review': (call) =>
      readReviewProgress(storage.db, accessOf(call), config.editorEmails),
    'GET /editor/reviews': async ({ caller }) => ({
      reviews: await listReviews(storage.db, caller.id),
    }),
    'DELETE /editor/reviews/:id': (call) => declineReview(storage.db, accessOf(call)),
    'POST /editor/topics/:id/placement': (call) =>
      placeBlind(storage, accessOf(call), call.body.order),
    'POST /editor/topics/:id/settle': (call) => settlePlacement(storage, accessOf(call)),
  };
}
