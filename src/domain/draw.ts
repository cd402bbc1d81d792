import { isSameFuel, type Fuel } from './grade';
import type { Measurement } from './measurement';
import { validateLength } from './text';
import type { Validation } from './validation';

export const MAX_DRAW_COUNT = 100;
/** From this count on, the app says how many draws remain before the oldest is deleted. */
export const WARNING_DRAW_COUNT = 90;
const MAX_NOTE_LENGTH = 200;

/** Identifies what a draw tested: a site, a pump and a fuel. */
export type DrawTags = Fuel & { siteId: string | null; pumpNumber: string };

/** The fields that can change after Save. */
export type DrawDetails = DrawTags & { note: string | null };

export type Draw = Measurement & DrawDetails & { id: string; createdAt: string };

export function parseNote(text: string): Validation<string> {
  return validateLength(text.trim(), 'Note', MAX_NOTE_LENGTH);
}

/** Copies the tags alone out of any record that has them. */
export function getTags({ siteId, pumpNumber, grade, gradeOther }: DrawTags): DrawTags {
  return { siteId, pumpNumber, grade, gradeOther };
}

export function createDrawDetails(tags: DrawTags, noteText: string): DrawDetails {
  return { ...getTags(tags), note: noteText.trim() || null };
}

export function createDraw(
  id: string,
  wallTimeMs: number,
  measurement: Measurement,
  details: DrawDetails,
): Draw {
  return { id, createdAt: new Date(wallTimeMs).toISOString(), ...details, ...measurement };
}

export function hasSameTags(left: DrawTags, right: DrawTags): boolean {
  return (
    left.siteId === right.siteId && left.pumpNumber === right.pumpNumber && isSameFuel(left, right)
  );
}

/** Returns the draw that the next save deletes. `draws` is ordered newest first. */
export function findDrawToEvict(draws: Draw[]): Draw | null {
  return draws[MAX_DRAW_COUNT - 1] ?? null;
}
