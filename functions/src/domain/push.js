import { z } from 'zod';
import { CONFIRM_POINTS } from './points.js';

/** The Android channel of local and pushed notifications. */
export const NOTIFICATION_CHANNEL_ID = 'alerts';

/** The platform prefix tells the push gateway where to deliver. */
export const pushTokenSchema = z.object({ token: z.string().regex(/^(android|ios):[\w:-]{1,1024}$/) });

/** Returns the `{ title, body }` of an account event, for the push message and for the in-app banner. */
export function describeAccountEvent({ type, category, address }, t) {
  return {
    title: t(`server.push.${type}`, { points: CONFIRM_POINTS }),
    body: [t(`hazard.${category}`), address].filter(Boolean).join(t('format.separator')),
  };
}
