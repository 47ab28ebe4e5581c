import { z } from 'zod';

import { removeAccents } from './accents';

export const EXPORT_FORMATS = ['xlsx', 'csv', 'geojson', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const exportQuerySchema = z.object({ format: z.enum(EXPORT_FORMATS).default('csv') });

export const MIME_TYPE_BY_EXPORT_FORMAT: Record<ExportFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

export type ExportSubject = 'responses' | 'contributions';

/** Returns an ASCII file name, such as `cafe-survey-responses.csv`. */
export function buildExportFileName(
  title: string,
  subject: ExportSubject,
  format: ExportFormat,
): string {
  // Upper case turns ß into SS.
  const words =
    removeAccents(title)
      .toUpperCase()
      .match(/[A-Z0-9]+/g) ?? [];
  return `${[...words, subject].join('-')}.${format}`.toLowerCase();
}
