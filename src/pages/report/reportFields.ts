import { reportTextSchema } from '../../domain/reports';

/** The names of the report's text fields, in display order. */
export const REPORT_FIELDS = reportTextSchema.keyof().options;
