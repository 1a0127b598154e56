import * as v from 'valibot';
import { SIZE_LIMITS } from '../limits/limits';
import { idSchema, typedText } from '../wire/fields';

export const REPORT_KINDS = ['collector', 'chat', 'message', 'listing', 'rating'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = [
  'harassment',
  'scam',
  'offensive',
  'child-safety',
  'spam',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** How many of a chat's messages a report copies, counting back from the latest or the reported one. */
export const EVIDENCE_MESSAGES = 100;

export const reportSubjectSchema = v.object({ kind: v.picklist(REPORT_KINDS), id: idSchema });
export type ReportSubject = v.InferOutput<typeof reportSubjectSchema>;

export const reportNoteSchema = typedText(0, SIZE_LIMITS.reportNoteLength);

export const newReportSchema = v.object({
  ...reportSubjectSchema.entries,
  reason: v.picklist(REPORT_REASONS),
  note: v.optional(reportNoteSchema, ''),
  /** Also blocks the person whom the report is about. */
  block: v.optional(v.boolean(), false),
});
export type NewReport = v.InferOutput<typeof newReportSchema>;

export const filedReportSchema = v.object({ id: v.string() });
export type FiledReport = v.InferOutput<typeof filedReportSchema>;
