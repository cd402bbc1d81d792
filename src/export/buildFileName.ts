import { removeAccents } from '@/domain/text';
import { formatIsoDate } from '@/utils/formatDates';

/**
 * Builds a name such as "DrawRate-Maple-St-2027-01-08.pdf". Only the ASCII letters and digits of
 * `subject` remain: a slash would leave the directory, and Android rejects a URI with a bracket.
 */
export function buildFileName(subject: string, dayMs: number, extension: 'csv' | 'pdf'): string {
  const unaccentedSubject = removeAccents(subject).replace(/['’]/g, '');
  const words = unaccentedSubject.match(/[A-Za-z0-9]+/g) ?? [];
  return `${['DrawRate', ...words, formatIsoDate(dayMs)].join('-')}.${extension}`;
}
