import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { documentIdSchema } from './commonSchemas.js';

export const FLAG_REASONS = ['false_report', 'offensive', 'personal_data', 'duplicate'];

/** A report is resolved once its dismisses exceed its confirms by this many. */
export const RESOLVE_DISMISS_MARGIN = 5;

/** A report enters the moderation queue at this many flags. */
export const QUEUE_FLAG_COUNT = 3;

export const VOTE_RATE_LIMIT = { name: 'votes', maxEventCount: 30, windowMs: millisecondsInHour };
export const FLAG_RATE_LIMIT = { name: 'flags', maxEventCount: 10, windowMs: millisecondsInDay };

export const castVoteSchema = z.object({
  reportId: documentIdSchema,
  kind: z.enum(['confirm', 'dismiss', 'flag']),
  flagReason: z.enum(FLAG_REASONS).nullish(),
});

/** Returns the id of a `votes` document. A confirm and a dismiss share one id, and a flag has its own. */
export function getVoteId({ reportId, userId, kind }) {
  return kind === 'flag' ? `${reportId}_${userId}_flag` : `${reportId}_${userId}`;
}
