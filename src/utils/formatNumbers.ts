import { roundGpm } from '@/domain/flowRate';

export function formatGallons(gallons: number): string {
  return gallons.toFixed(3);
}

export function formatGpm(gpm: number): string {
  return roundGpm(gpm).toFixed(2);
}

export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(3);
}

/** Formats as "20" or "0.4". */
export function formatApproximateSeconds(durationMs: number): string {
  return String(Math.round(durationMs / 100) / 10);
}

/** Formats as mm:ss.t. */
export function formatElapsedTime(elapsedMs: number): string {
  const deciseconds = Math.round(elapsedMs / 100);
  const minutes = String(Math.floor(deciseconds / 600));
  const seconds = ((deciseconds % 600) / 10).toFixed(1);
  return `${minutes.padStart(2, '0')}:${seconds.padStart(4, '0')}`;
}

/** Formats as "1 draw" or "2 draws". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
