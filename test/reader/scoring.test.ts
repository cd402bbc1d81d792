import { classifyOutcome } from '../../bench/reader/scoring';

test.each([
  { expectedValue: 4.71, value: 4.71, expectedOutcome: 'exact' },
  { expectedValue: 4.71, value: 4.7, expectedOutcome: 'wrong' },
  { expectedValue: 0, value: null, expectedOutcome: 'null' },
  { expectedValue: null, value: 0, expectedOutcome: 'wrong' },
])(
  'scores $value for a steady $expectedValue as $expectedOutcome',
  ({ expectedValue, value, expectedOutcome }) => {
    expect(classifyOutcome({ expectedValue }, value)).toBe(expectedOutcome);
  },
);

test.each([
  { value: 4.7, expectedOutcome: 'exact' },
  { value: 4.8, expectedOutcome: 'wrong' },
])('scores $value for a running 4.799 as $expectedOutcome', ({ value, expectedOutcome }) => {
  expect(classifyOutcome({ expectedValue: 4.799, isRunning: true }, value)).toBe(expectedOutcome);
});
