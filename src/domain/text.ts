import { acceptValue, rejectValue, type Validation } from './validation';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

const naturalCollator = new Intl.Collator('en', { numeric: true });

/** Orders digit sequences by value, so that "2" precedes "10". */
export function compareNaturally(left: string, right: string): number {
  return naturalCollator.compare(left, right);
}

/** Returns the stored form of a single-line name. U+200B is the zero-width space. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replaceAll('\u200B', '').replace(/\s+/g, ' ').trim();
}

/** Returns a key that is equal for names differing only in case, spacing, encoding or quote style. */
export function getComparisonKey(text: string): string {
  // JavaScript has no case folding. Converting in both directions also equates ß, ẞ and SS.
  return normalizeName(text)
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '');
}

/** Counts code points, so that a surrogate pair is one character. */
function countCharacters(text: string): number {
  return [...text].length;
}

export function validateLength(text: string, label: string, maxLength: number): Validation<string> {
  const length = countCharacters(text);
  return length > maxLength
    ? rejectValue(`${label} is too long: ${length} characters, and the limit is ${maxLength}.`)
    : acceptValue(text);
}

export function parseName(text: string, label: string, maxLength: number): Validation<string> {
  const name = normalizeName(text);
  return name === ''
    ? rejectValue(`${label} is required.`)
    : validateLength(name, label, maxLength);
}
