export { dumpCopy as default } from '../storage/backup/dump-copy';
