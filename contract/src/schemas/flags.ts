import * as z from 'zod';

import { FLAG_REASONS } from '../flags';
import { countSchema } from './fields';

const flagReasonSchema = z.enum(FLAG_REASONS, `Choose one of ${FLAG_REASONS.join(', ')}.`);

export const flagRequestSchema = z.object({ reason: flagReasonSchema });

export const flagCountsSchema = z.record(flagReasonSchema, countSchema);
