import { getTags } from '@/domain/draw';
import { suggestNextDraws, suggestReadingGal } from '@/domain/suggestions';

import { buildDraw } from '../support/builders';

/** `drawOptions` is ordered oldest first. The last draw's tags are the selected ones. */
function suggestAfterDraws(...drawOptions) {
  const draws = drawOptions.map((options) => buildDraw(options)).reverse();
  return suggestNextDraws(draws, getTags(draws[0]), []);
}

test('the next grade skips one already tested at the pump', () => {
  expect(suggestAfterDraws({ grade: 'Midgrade' }, { grade: 'Regular' }).nextGrade.grade).toBe(
    'Premium',
  );
});

test('Premium follows Regular at a site whose earlier visit had no Midgrade', () => {
  const draw = buildDraw();
  const otherVisitDraws = ['1', '2'].flatMap((pumpNumber) => [
    buildDraw({ pumpNumber }),
    buildDraw({ pumpNumber, grade: 'Premium' }),
  ]);
  expect(suggestNextDraws([draw], getTags(draw), otherVisitDraws).nextGrade.grade).toBe('Premium');
});

test('no grade follows Premium at a site that has shown only gasoline', () => {
  expect(suggestAfterDraws({ grade: 'Premium' }).nextGrade).toBeNull();
});

test('Diesel follows Premium once another pump at the site has it', () => {
  const { nextGrade } = suggestAfterDraws(
    { grade: 'Diesel' },
    { pumpNumber: '2', grade: 'Premium' },
  );
  expect(nextGrade).toMatchObject({ pumpNumber: '2', grade: 'Diesel' });
});

test("another site's draws do not count as tested", () => {
  const { nextGrade } = suggestAfterDraws(
    { siteId: 'site-2', grade: 'Midgrade' },
    { grade: 'Regular' },
  );
  expect(nextGrade.grade).toBe('Midgrade');
});

test('the next pump returns to the first grade tested at this pump', () => {
  const { nextPump } = suggestAfterDraws({ grade: 'Regular' }, { grade: 'Premium' });
  expect(nextPump).toEqual({ siteId: null, pumpNumber: '2', grade: 'Regular', gradeOther: null });
});

test('suggests nothing once the selection differs from the latest draw', () => {
  const draw = buildDraw();
  expect(suggestNextDraws([draw], { ...getTags(draw), pumpNumber: '7' }, [])).toEqual({
    nextGrade: null,
    nextPump: null,
  });
});

test.each([
  ['a whole reading', [{ readingGal: 4 }], 4],
  ['a fractional reading', [{ readingGal: 4.001 }, { readingGal: 4 }], null],
  ['a Camera draw', [{ readingGal: null }], null],
  ['no draw', [], null],
])('the suggested reading after %s', (_, draws, expectedGal) => {
  expect(suggestReadingGal(draws)).toBe(expectedGal);
});
