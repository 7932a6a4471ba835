import type {ReportReason} from '../api/schema';

export const REPORT_REASONS: ReportReason[] = [
  'explicit',
  'harassment',
  'underage',
  'spam',
  'other',
];

/** The limit of report notes, appeals and moderators' notes. */
export const MAX_NOTE_LENGTH = 1000;
