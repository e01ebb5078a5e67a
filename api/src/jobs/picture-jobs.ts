import { deleteUnusedPictures } from '../storage/pictures/pictures';
import type { Job } from './scheduler';

export const pictureJobs: Job[] = [
  {
    name: 'unused pictures',
    schedule: '30 * * * *',
    run: ({ storage }) => deleteUnusedPictures(storage),
  },
];
