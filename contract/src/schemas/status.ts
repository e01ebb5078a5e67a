import * as z from 'zod';

const problemSchema = z.object({
  kind: z.enum(['mail', 'backup', 'proxy', 'feeds']),
  message: z.string(),
});

export const statusSchema = z.object({ problems: z.array(problemSchema) });

export type Problem = z.infer<typeof problemSchema>;
