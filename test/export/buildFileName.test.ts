import { buildFileName } from '@/export/buildFileName';

import { START_WALL_TIME_MS } from '../fakes/fakeClock';

test.each([
  ['Maple St', 'DrawRate-Maple-St-2027-01-08.pdf'],
  ['José’s Peña', 'DrawRate-Joses-Pena-2027-01-08.pdf'],
  ['../../SQLite/drawrate.db', 'DrawRate-SQLite-drawrate-db-2027-01-08.pdf'],
  ['Store #4 [100%] a|b?', 'DrawRate-Store-4-100-a-b-2027-01-08.pdf'],
  ['加油站 ⛽', 'DrawRate-2027-01-08.pdf'],
])('names the file for %s', (subject, expectedFileName) => {
  expect(buildFileName(subject, START_WALL_TIME_MS, 'pdf')).toBe(expectedFileName);
});
