import { z } from 'zod';
import { createTolerantListSchema } from '../api';
import { closureSchema } from '../stations';

const moderatedClosureSchema = closureSchema.extend({
  stationName: z.string(),
  municipalityName: z.string(),
  /** The author's reports in the last 24 hours. Operators do not see who the author is. */
  authorReportCount: z.int(),
});
export type ModeratedClosure = z.infer<typeof moderatedClosureSchema>;
export const moderatedClosureListSchema = createTolerantListSchema(moderatedClosureSchema);
