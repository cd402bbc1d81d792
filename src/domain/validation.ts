/** The result of a rule applied to user input. `message` is shown to the user. */
export type Validation<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptValue<Value>(value: Value): Validation<Value> {
  return { isValid: true, value };
}

export function rejectValue(message: string): Validation<never> {
  return { isValid: false, message };
}

export function getErrorMessage(result: Validation<unknown>): string | undefined {
  return result.isValid ? undefined : result.message;
}
