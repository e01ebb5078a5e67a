export { runTask as default } from '../ingest/tasks';
