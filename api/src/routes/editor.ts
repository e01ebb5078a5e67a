import type { editorCalls } from '@opinion-spectrum/contract/calls';

import type { Handlers } from '../http/endpoint';
import type { Services } from '../services';
import {
  listEditorTopics,
  readCalendar,
  readEditorTopic,
  type TopicAccess,
} from '../storage/editor/editor-topics';
import { createDraft, deleteDraft, editTopic } from '../storage/editor/topic-edits';
import {
  publishTopic,
  redateTopic,
  scheduleTopic,
  withdrawTopic,
} from '../storage/topics/topic-states';

function accessOf(call: { caller: { id: string }; params: { id: string } }): TopicAccess {
  return { editorId: call.caller.id, topicId: call.params.id };
}

export function editorRoutes({ storage }: Services): Handlers<typeof editorCalls> {
  return {
    'GET /editor/topics': ({ caller, query }) => listEditorTopics(storage.db, caller.id, query),
    'GET /editor/topics/:id': (call) => readEditorTopic(storage.db, accessOf(call)),
    'GET /editor/calendar': ({ query }) =>
      readCalendar(storage.db, new Date(query.from), new Date(query.to)),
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
  };
}
