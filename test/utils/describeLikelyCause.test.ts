import { describeLikelyCause } from '@/utils/describeLikelyCause';

test.each([
  [
    'leakDetector',
    ['1', '2'],
    'Regular is at about 3 GPM or less on both pumps tested',
    'real leak',
  ],
  ['gradeSupply', ['1', '2', '3'], 'Regular is slow on all 3 pumps tested', 'submersible pump'],
  ['dispenserFilter', ['4'], 'Regular is slow at pump 4', 'Regular filter'],
  ['dispenserFilter', ['2', '4', '7'], 'Regular is slow at pumps 2, 4 and 7', 'Regular filter'],
])('describes %s at pumps %j', (kind, pumpNumbers, expectedTitle, expectedAdvice) => {
  expect(describeLikelyCause({ kind, grade: 'Regular', pumpNumbers })).toEqual({
    title: expectedTitle,
    message: expect.stringContaining(expectedAdvice),
  });
});

test('describes hangingHardware', () => {
  expect(describeLikelyCause({ kind: 'hangingHardware', pumpNumber: '3' })).toEqual({
    title: 'Pump 3 is slow on every gasoline grade tested',
    message: 'Check what those grades share: the nozzle, swivel, breakaway and hose.',
  });
});

test.each(['gradeSupply', 'dispenserFilter'])('treats Midgrade as a blend for %s', (kind) => {
  const { message } = describeLikelyCause({ kind, grade: 'Midgrade', pumpNumbers: ['1', '2'] });

  expect(message).toContain('blend valves');
});
