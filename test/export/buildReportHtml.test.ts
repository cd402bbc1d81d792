import { buildVisitReport } from '@/domain/visitReport';
import { buildReportHtml } from '@/export/buildReportHtml';

import { START_WALL_TIME_MS } from '../fakes/fakeClock';
import { buildDraw, buildDraws } from '../support/builders';

function buildMarkup(draws, siteName = 'Maple St') {
  return buildReportHtml(buildVisitReport(draws, draws, false), siteName, START_WALL_TIME_MS);
}

function buildText(draws) {
  return buildMarkup(draws).replace(/(<[^>]*>|\s)+/g, ' ');
}

const visitDraws = [
  { minutesAgo: 1, gpm: 8.42, note: 'After filter change' },
  { minutesAgo: 5, pumpNumber: '2', grade: 'Diesel', gpm: 30, mode: 'camera' },
  { minutesAgo: 10, grade: 'Premium', gpm: 4.1 },
  { minutesAgo: 39, gpm: 4.62 },
].map((options) => buildDraw({ siteId: 'maple', ...options }));

test.each([
  ['site and date', 'Maple St Friday, January 8, 2027 · 4 draws at 2 pumps'],
  ['summary', '1 In range 1 Slow 0 Over limit 1 Other fuels, not rated'],
  ['grid', 'Pump Regular Premium Diesel 1 8.42 4.10 Slow – 2 – – 30.00'],
  ['likely cause', 'What to check Premium is slow at pump 1'],
  ['retest', '1 Regular 9:02 AM, then 9:40 AM 4.62 Slow 8.42 Up 3.80 GPM'],
  ['fuel dispensed', '7.520 gal Regular 2.550 gal Premium 15.500 gal Diesel'],
  ['manual calculation', 'Regular 9:02 AM 2.810 0.500 2.310 30.000 4.62 Slow'],
  ['camera calculation', 'Diesel 9:36 AM stop 15.500 − start 0.000 0.500 15.000 30.000 30.00'],
  ['note', '8.42 Note: After filter change'],
  ['method', 'net gallons divided by the elapsed seconds, times 60'],
  ['signature lines', 'Technician’s name Signature Date'],
])('contains the %s', (_, expectedText) => {
  expect(buildText(visitDraws)).toContain(expectedText);
});

test('omits the sections that have no content', () => {
  expect(buildText([buildDraw({ siteId: 'maple' })])).not.toMatch(
    /What to check|Retests|Since earlier visits|different stations/,
  );
});

test('says that unassigned draws may mix stations', () => {
  expect(buildText([buildDraw()])).toContain('may come from different stations');
});

test('escapes the site name, pump numbers, grade names and notes in every section', () => {
  const text = '<img>';
  const tags = { siteId: 'maple', pumpNumber: text };
  const draws = [
    ...buildDraws(2, { ...tags, grade: 'Other', gradeOther: text, note: text }),
    ...['Regular', 'Premium'].map((grade) => buildDraw({ ...tags, grade, gpm: 4 })),
  ];

  const markup = buildMarkup(draws, text);

  expect(markup).toContain('Pump &lt;img&gt; is slow');
  expect(markup).not.toContain(text);
});

test('repeats the header row after every 12 rows', () => {
  expect(buildText(buildDraws(25)).match(/Pump 1 Time Reading/g)).toHaveLength(3);
});

test('every block after the summary and the first grid names the site and date', () => {
  const [, , , ...blocks] = buildMarkup(visitDraws).split('class="block"');

  expect(blocks).toEqual(
    Array(6).fill(expect.stringContaining('Maple St · Friday, January 8, 2027')),
  );
});

test('warns in the summary and beside the fuel dispensed that a visit may be incomplete', () => {
  const report = { ...buildVisitReport(visitDraws, visitDraws, false), isPossiblyIncomplete: true };

  expect(buildReportHtml(report, 'Maple St', START_WALL_TIME_MS)).toMatch(
    /Summary.*This visit may be incomplete.*Results.*Fuel dispensed.*More fuel may have been dispensed.*Every draw/s,
  );
});

test('a complete visit has no warning about deleted draws', () => {
  expect(buildText(visitDraws)).not.toMatch(/incomplete|deleted/);
});
