/**
 * Requires a copyright sign, a year or a corporation, which license prose lacks. A trailing
 * comma continues the statement on the next line, where the OFL declares reserved font names.
 */
const COPYRIGHT_STATEMENT =
  /^[ \t/*#!@]*((?:copyright ?(?:\(c\)|©|\d{4}|\w+, inc\b)|© ?\d{4})(?:.*,\r?\n(?!copyright))*.*)/gim;

const NON_HOLDER_TEXT = /copyright|\(c\)|all rights reserved|\d{4}(-present)?/g;

/** Returns the lowercase words of the holder's name, each between two spaces. */
function getHolderKey(statement: string): string {
  const holder = statement.toLowerCase().replace(NON_HOLDER_TEXT, '');
  return ` ${holder} `.replace(/[^\p{L}\d]+/gu, ' ');
}

/** Returns the first copyright statement of each holder in `texts`. */
export function findCopyrights(texts: string[]): string[] {
  const statements: string[] = [];
  for (const [, match = ''] of texts.flatMap((text) => [...text.matchAll(COPYRIGHT_STATEMENT)])) {
    const statement = match
      .replace(/\*\/.*/, '')
      .replace(/\s+/g, ' ')
      .replace(/[ ,]+$/, '');
    const holderKey = getHolderKey(statement);
    if (!statements.some((other) => getHolderKey(other).includes(holderKey))) {
      statements.push(statement.replace(/^copyright/, 'Copyright'));
    }
  }
  return statements;
}
