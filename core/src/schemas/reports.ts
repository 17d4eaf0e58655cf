import * as z from 'zod';

import { idSchema, textSchema, timestampSchema } from './common';

export const MAX_REPORT_TEXT_LENGTH = 1000;

export const reportTargetSchema = z.object({
  targetType: z.enum(['plan', 'checkpoint', 'photo', 'profile']),
  /** A plan ID, checkpoint ID, photo key or user ID. */
  targetId: idSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportTargetType = ReportTarget['targetType'];

export const reportDetailsSchema = z.object({
  reason: z.enum(['spam', 'harassment', 'inappropriate', 'dangerous', 'other']),
  text: textSchema.trim().max(MAX_REPORT_TEXT_LENGTH).optional(),
});
export type ReportReason = z.infer<typeof reportDetailsSchema>['reason'];

export const createReportSchema = reportTargetSchema.extend({
  ...reportDetailsSchema.shape,
  /** Client-generated, so that a retry stores nothing. */
  id: idSchema.optional(),
});
export type CreateReportRequest = z.infer<typeof createReportSchema>;

export const reportSchema = createReportSchema.extend({
  id: idSchema,
  reporterId: idSchema,
  createdAt: timestampSchema,
  status: z.enum(['open', 'closed']),
  /** The target's title or name when it was reported. A photo has that of its checkpoint. */
  targetName: z.string(),
  /** True while the reporter hides the target from their own devices. */
  isHidden: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;
