import { LEAK_DETECTOR_GPM, type LikelyCause } from '@/domain/likelyCause';

/** Most sites have no Midgrade tank, line or filter to check. */
const MIDGRADE_ADVICE =
  'Midgrade is usually a blend. Check the Regular and Premium supplies and filters, then the blend valves.';

/** Formats as "pump 4" or "pumps 2, 4 and 7". */
function formatPumpList(pumpNumbers: string[]): string {
  if (pumpNumbers.length === 1) return `pump ${pumpNumbers[0]}`;
  return `pumps ${pumpNumbers.slice(0, -1).join(', ')} and ${pumpNumbers.at(-1)}`;
}

function formatAllPumps(pumpNumbers: string[]): string {
  return pumpNumbers.length === 2 ? 'both pumps tested' : `all ${pumpNumbers.length} pumps tested`;
}

export function describeLikelyCause(cause: LikelyCause): { title: string; message: string } {
  switch (cause.kind) {
    case 'leakDetector':
      return {
        title: `${cause.grade} is at about ${LEAK_DETECTOR_GPM} GPM or less on ${formatAllPumps(cause.pumpNumbers)}`,
        message:
          'The leak detector may have tripped, which can mean a real leak. Check the line for a leak before anything else.',
      };
    case 'gradeSupply':
      return {
        title: `${cause.grade} is slow on ${formatAllPumps(cause.pumpNumbers)}`,
        message:
          cause.grade === 'Midgrade'
            ? MIDGRADE_ADVICE
            : `Check the ${cause.grade} supply: its tank level, submersible pump, leak detector and filters.`,
      };
    case 'hangingHardware':
      return {
        title: `Pump ${cause.pumpNumber} is slow on every gasoline grade tested`,
        message: 'Check what those grades share: the nozzle, swivel, breakaway and hose.',
      };
    case 'dispenserFilter':
      return {
        title: `${cause.grade} is slow at ${formatPumpList(cause.pumpNumbers)}`,
        message:
          cause.grade === 'Midgrade'
            ? MIDGRADE_ADVICE
            : `Check the dispenser’s ${cause.grade} filter first, then its valves and meter.`,
      };
  }
}
