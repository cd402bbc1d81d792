import { parse } from 'papaparse';

import { buildDrawsCsv } from '@/export/buildDrawsCsv';

import { buildDraw } from '../support/builders';

function exportRecords(draws, siteName = 'Maple St') {
  return parse(
    buildDrawsCsv(draws, () => siteName),
    { header: true },
  ).data;
}

/** Exports `text` as the site name, pump number, grade name and note, and returns those fields. */
function exportUserText(text) {
  const draw = buildDraw({ pumpNumber: text, grade: 'Other', gradeOther: text, note: text });
  const [record] = exportRecords([draw], text);
  return [record.Site, record.Pump, record['Other grade name'], record.Note];
}

test('writes a byte order mark, headers with units, and every field', () => {
  const draw = buildDraw({ id: 'a1', siteId: 's1', gpm: 8.42, note: 'New 3/4" hose, filter' });

  expect(buildDrawsCsv([draw], () => 'Café')).toBe(
    '\uFEFFDate,Time,Site,Pump,Grade,Other grade name,Flow rate (GPM),Status,Mode,' +
      'Pump reading (gal),Start total (gal),Stop total (gal),Start offset (gal),Net volume (gal),' +
      'Elapsed (s),Dispensed (gal),Note,Saved at (UTC),Draw ID,Site ID\r\n' +
      '2027-01-08,09:40:00,Café,1,Regular,,8.42,In range,Manual,4.710,,,0.500,4.210,30.000,4.710,' +
      `"New 3/4"" hose, filter",${draw.createdAt},a1,s1`,
  );
});

test('a camera draw has totals instead of a reading', () => {
  expect(exportRecords([buildDraw({ mode: 'camera' })])).toMatchObject([
    { 'Pump reading (gal)': '', 'Start total (gal)': '0.000', 'Stop total (gal)': '4.500' },
  ]);
});

test('diesel has no status', () => {
  expect(exportRecords([buildDraw({ grade: 'Diesel', gpm: 30 })])).toMatchObject([{ Status: '' }]);
});

test('lists the oldest draw first', () => {
  const records = exportRecords([buildDraw({ minutesAgo: 1 }), buildDraw({ minutesAgo: 2 })]);

  expect(records.map((record) => record.Time)).toEqual(['09:39:00', '09:40:00']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'prefixes the formula %j with an apostrophe',
  (text) => {
    expect(exportUserText(text)).toEqual(Array(4).fill(`'${text}`));
  },
);

test.each(['a,b', '"quoted"', 'one\r\ntwo', '<b>Peña</b>', 'a=b'])('preserves %j', (text) => {
  expect(exportUserText(text)).toEqual(Array(4).fill(text));
});

test.each(['1-2', '3/4', '007', '1E5', '2 A', 'May 5'])(
  'marks %j as text in every field that the user types',
  (text) => {
    expect(exportUserText(text)).toEqual(Array(4).fill(`'${text}`));
  },
);
