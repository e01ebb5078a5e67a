import {
  calendarQuerySchema,
  calendarSchema,
  comparisonSchema,
  draftEditSchema,
  editorTopicPageSchema,
  editorTopicSchema,
  editorTopicsQuerySchema,
  newDraftSchema,
  placementRequestSchema,
  publishRequestSchema,
  reviewListSchema,
  reviewProgressSchema,
  scheduleRequestSchema,
  topicHistorySchema,
} from '../schemas';
import type { Calls } from './call';

export const editorCalls = {
  'GET /editor/topics': {
    summary: "Your topics, or the team's scheduled, live, withdrawn and reviewed ones",
    access: 'editor',
    query: editorTopicsQuerySchema,
    answer: editorTopicPageSchema,
  },
  'GET /editor/topics/:id': {
    summary: 'One topic, for editing',
    access: 'editor',
    answer: editorTopicSchema,
  },
  'GET /editor/topics/:id/history': {
    summary: 'Who changed which fields and when, newest first',
    access: 'editor',
    answer: topicHistorySchema,
  },
  'GET /editor/calendar': {
    summary: "The team's scheduled and live topics within a span of time",
    access: 'editor',
    query: calendarQuerySchema,
    answer: calendarSchema,
  },
  'POST /editor/topics': {
    summary: 'Start a draft. With an id of your own, repeating the call is harmless',
    access: 'editor',
    body: newDraftSchema,
    answer: editorTopicSchema,
    status: 201,
  },
  'PUT /editor/topics/:id': {
    summary: 'Edit a draft, or correct a scheduled or live topic',
    access: 'editor',
    body: draftEditSchema,
    answer: editorTopicSchema,
  },
  'DELETE /editor/topics/:id': {
    summary: 'Delete a draft that was never live',
    access: 'editor',
  },
  'POST /editor/topics/:id/publish': {
    summary: 'Publish now. A past publishAt fills the archive',
    access: 'editor',
    body: publishRequestSchema,
    answer: editorTopicSchema,
  },
  'POST /editor/topics/:id/schedule': {
    summary: 'Publish at a future time, or move that time',
    access: 'editor',
    body: scheduleRequestSchema,
    answer: editorTopicSchema,
  },
  'POST /editor/topics/:id/date': {
    summary: 'Change the date of a topic that is not live, leaving it in its state',
    access: 'editor',
    body: scheduleRequestSchema,
    answer: editorTopicSchema,
  },
  'POST /editor/topics/:id/withdraw': {
    summary: 'Make a scheduled or live topic a draft again, keeping its reactions',
    access: 'editor',
    answer: editorTopicSchema,
  },
  'POST /editor/topics/:id/review': {
    summary: 'Ask the other editors for a second placement of your complete draft',
    access: 'editor',
    answer: editorTopicSchema,
  },
  'GET /editor/topics/:id/review': {
    summary: "Your part in a topic's second placement, and both orders once it is made",
    access: 'editor',
    answer: reviewProgressSchema,
  },
  'GET /editor/reviews': {
    summary: 'The arguments that wait for you to place them, without sources or positions',
    access: 'editor',
    answer: reviewListSchema,
  },
  'DELETE /editor/reviews/:id': {
    summary: 'Give up placing this topic blind, so that you can open it',
    access: 'editor',
  },
  'POST /editor/topics/:id/placement': {
    summary: "Place a colleague's arguments, and see both orders and the sources",
    access: 'editor',
    body: placementRequestSchema,
    answer: comparisonSchema,
  },
  'POST /editor/topics/:id/settle': {
    summary: 'As the author, settle a difference on the positions that the topic has now',
    access: 'editor',
    answer: editorTopicSchema,
  },
} satisfies Calls;
