import {
  calendarQuerySchema,
  calendarSchema,
  draftEditSchema,
  editorTopicPageSchema,
  editorTopicSchema,
  editorTopicsQuerySchema,
  idParamsSchema,
  newDraftSchema,
  publishRequestSchema,
  scheduleRequestSchema,
} from '@opinion-spectrum/contract/schemas';

import type { Services } from '../services';
import {
  listEditorTopics,
  readCalendar,
  readEditorTopic,
  type TopicAccess,
} from '../storage/editor/editor-topics';
import type { Storage } from '../storage/storage';
import { createDraft, deleteDraft, editTopic } from '../storage/editor/topic-edits';
import {
  publishTopic,
  redateTopic,
  scheduleTopic,
  withdrawTopic,
} from '../storage/topics/topic-states';
import type { Endpoint } from '../http/endpoint';

const ONE_TOPIC = { access: 'editor', params: idParamsSchema, answer: editorTopicSchema } as const;

function accessOf(call: { caller: { id: string }; params: { id: string } }): TopicAccess {
  return { editorId: call.caller.id, topicId: call.params.id };
}

function readingRoutes(endpoint: Endpoint, { db }: Storage): void {
  endpoint(
    {
      method: 'get',
      path: '/editor/topics',
      summary: "Your topics, or the team's scheduled, live and withdrawn ones",
      access: 'editor',
      query: editorTopicsQuerySchema,
      answer: editorTopicPageSchema,
    },
    ({ caller, query }) => listEditorTopics(db, caller.id, query),
  );

  endpoint(
    { ...ONE_TOPIC, method: 'get', path: '/editor/topics/:id', summary: 'One topic, for editing' },
    (call) => readEditorTopic(db, accessOf(call)),
  );

  endpoint(
    {
      method: 'get',
      path: '/editor/calendar',
      summary: "The team's scheduled and live topics within a span of time",
      access: 'editor',
      query: calendarQuerySchema,
      answer: calendarSchema,
    },
    ({ query }) => readCalendar(db, new Date(query.from), new Date(query.to)),
  );
}

function writingRoutes(endpoint: Endpoint, storage: Storage): void {
  endpoint(
    {
      method: 'post',
      path: '/editor/topics',
      summary: 'Start a draft. With an id of your own, repeating the call is harmless',
      access: 'editor',
      body: newDraftSchema,
      answer: editorTopicSchema,
      status: 201,
    },
    ({ caller, body }) => createDraft(storage, caller.id, body),
  );

  endpoint(
    {
      ...ONE_TOPIC,
      method: 'put',
      path: '/editor/topics/:id',
      summary: 'Edit a draft, or correct a scheduled or live topic',
      body: draftEditSchema,
    },
    (call) => editTopic(storage, accessOf(call), call.body),
  );

  endpoint(
    {
      method: 'delete',
      path: '/editor/topics/:id',
      summary: 'Delete a draft that was never live',
      access: 'editor',
      params: idParamsSchema,
    },
    (call) => deleteDraft(storage, accessOf(call)),
  );
}

function stateRoutes(endpoint: Endpoint, storage: Storage): void {
  endpoint(
    {
      ...ONE_TOPIC,
      method: 'post',
      path: '/editor/topics/:id/publish',
      summary: 'Publish now. A past publishAt fills the archive',
      body: publishRequestSchema,
    },
    ({ body: { publishAt, edit }, ...call }) =>
      publishTopic(storage, accessOf(call), publishAt ? new Date(publishAt) : null, edit),
  );

  endpoint(
    {
      ...ONE_TOPIC,
      method: 'post',
      path: '/editor/topics/:id/schedule',
      summary: 'Publish at a future time, or move that time',
      body: scheduleRequestSchema,
    },
    ({ body, ...call }) =>
      scheduleTopic(storage, accessOf(call), new Date(body.publishAt), body.edit),
  );

  endpoint(
    {
      ...ONE_TOPIC,
      method: 'post',
      path: '/editor/topics/:id/date',
      summary: 'Change the date of a topic that is not live, leaving it in its state',
      body: scheduleRequestSchema,
    },
    ({ body, ...call }) =>
      redateTopic(storage, accessOf(call), new Date(body.publishAt), body.edit),
  );

  endpoint(
    {
      ...ONE_TOPIC,
      method: 'post',
      path: '/editor/topics/:id/withdraw',
      summary: 'Make a scheduled or live topic a draft again, keeping its reactions',
    },
    (call) => withdrawTopic(storage, accessOf(call)),
  );
}

export function editorTopicRoutes(endpoint: Endpoint, { storage }: Services): void {
  readingRoutes(endpoint, storage);
  writingRoutes(endpoint, storage);
  stateRoutes(endpoint, storage);
}
