export { close, open, query } from '../storage/database/database-tasks';
