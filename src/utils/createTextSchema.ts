import { string, type StringSchema } from 'yup';

import type { Validation } from '@/domain/validation';

/** Adapts a domain parser to a yup field, so that a form declares no rule of its own. */
export function createTextSchema(
  parseText: (text: string) => Validation<unknown>,
): StringSchema<string> {
  return string()
    .defined()
    .test((text, context) => {
      const result = parseText(text);
      // A function message: yup would interpolate `${…}` in a string that quotes the user's text.
      return result.isValid || context.createError({ message: () => result.message });
    });
}
