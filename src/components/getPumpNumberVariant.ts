const MAX_LARGE_PUMP_NUMBER_LENGTH = 3;

/** Returns the `AppText` variant at which `pumpNumber` fits a 48 dp column. */
export function getPumpNumberVariant(pumpNumber: string): 'heading' | 'unit' {
  return pumpNumber.length > MAX_LARGE_PUMP_NUMBER_LENGTH ? 'unit' : 'heading';
}
