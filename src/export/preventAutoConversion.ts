/** A spreadsheet displays these as typed. From 12 digits on, Excel uses scientific notation. */
const PLAIN_NUMBER_PATTERN = /^(?=.{1,11}$)(0|[1-9]\d*)(\.\d*[1-9])?$/;

const BOOLEAN_OR_ERROR_PATTERN = /^(true|false|#(n\/a|name\?|(div\/0|null|num|ref|value)!))$/i;

const WEEKDAY_PATTERN = /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?,? (?!\d+$)/i;
const MONTH_PATTERN =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember|t)?|oct(ober)?|(nov|dec)(ember)?/i;
/** A single A or P marks a time only after a space, so "2A" is text. */
const MERIDIEM_PATTERN = /([ap]m| [ap])$/i;
/** The E of "1E5" or the T of an ISO 8601 timestamp, with the digit before it. */
const INFIX_LETTER_PATTERN = /\d\.?[et](?=[+-]?\d)/i;
const NUMERIC_NOTATION_PATTERN = /^(?=.*\d)[\d .,:/()%$€£+-]+$/;

/** Tests the notation and not the range, because the valid dates depend on the reader's locale. */
function isConvertible(text: string): boolean {
  if (PLAIN_NUMBER_PATTERN.test(text)) return false;

  const remainingText = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(MONTH_PATTERN, '')
    .replace(MERIDIEM_PATTERN, '')
    .replace(INFIX_LETTER_PATTERN, '');
  return NUMERIC_NOTATION_PATTERN.test(remainingText) || BOOLEAN_OR_ERROR_PATTERN.test(text);
}

/**
 * Prefixes an apostrophe when a spreadsheet would replace `text` with a date, a time or a different
 * number. CSV quoting does not prevent that, and some spreadsheets trim a whitespace prefix.
 */
export function preventAutoConversion(text: string): string {
  return isConvertible(text) ? `'${text}` : text;
}
