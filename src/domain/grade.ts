import { compareNaturally, getComparisonKey, parseName } from './text';
import { acceptValue, type Validation } from './validation';

export const GASOLINE_GRADES = ['Regular', 'Midgrade', 'Premium'] as const;
const STANDARD_GRADES = [...GASOLINE_GRADES, 'Diesel', 'E85'] as const;
export const GRADES = [...STANDARD_GRADES, 'Other'] as const;
export type Grade = (typeof GRADES)[number];

/** A grade together with its name. `gradeOther` is null unless `grade` is Other. */
export type Fuel = { grade: Grade; gradeOther: string | null };

export const STANDARD_FUELS: Fuel[] = STANDARD_GRADES.map((grade) => ({ grade, gradeOther: null }));
export const GASOLINE_FUELS = STANDARD_FUELS.filter(({ grade }) => isGasoline(grade));

const MAX_GRADE_NAME_LENGTH = 20;

export function isGasoline(grade: Grade): boolean {
  return GASOLINE_GRADES.some((gasolineGrade) => gasolineGrade === grade);
}

export function getFuelName({ grade, gradeOther }: Fuel): string {
  return gradeOther ?? grade;
}

function getFuelKey(fuel: Fuel): string {
  return fuel.gradeOther === null ? fuel.grade : getComparisonKey(fuel.gradeOther);
}

export function isSameFuel(left: Fuel, right: Fuel): boolean {
  return left.grade === right.grade && getFuelKey(left) === getFuelKey(right);
}

function compareFuels(left: Fuel, right: Fuel): number {
  const gradeOrder = GRADES.indexOf(left.grade) - GRADES.indexOf(right.grade);
  return gradeOrder || compareNaturally(getFuelName(left), getFuelName(right));
}

/** Returns each fuel once: standard grades in `GRADES` order, then Other grades by name. */
export function listDistinctFuels(fuels: Fuel[]): Fuel[] {
  const fuelsByKey = new Map(fuels.map((fuel) => [getFuelKey(fuel), fuel]));
  return [...fuelsByKey.values()]
    .map(({ grade, gradeOther }) => ({ grade, gradeOther }))
    .sort(compareFuels);
}

/** A name that matches one of `knownFuels` selects that fuel instead of creating a second spelling. */
export function parseFuel(text: string, knownFuels: Fuel[]): Validation<Fuel> {
  const name = parseName(text, 'Grade name', MAX_GRADE_NAME_LENGTH);
  if (!name.isValid) return name;

  const nameKey = getComparisonKey(name.value);
  const knownFuel = knownFuels.find((fuel) => getComparisonKey(getFuelName(fuel)) === nameKey);
  return acceptValue(knownFuel ?? { grade: 'Other', gradeOther: name.value });
}
