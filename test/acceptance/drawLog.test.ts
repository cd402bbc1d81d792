import {
  enterText,
  getButton,
  getDrawRowLabels,
  pressButton,
  selectOption,
} from '../support/actions';
import { buildDraw, buildDraws, buildSite } from '../support/builders';
import { relaunchApp, renderApp } from '../support/renderApp';
import { swipeRowLeft } from '../support/swipeRowLeft';

const maple = buildSite('Maple St');
const harbor = buildSite('Harbor Rd');

test('a swiped and confirmed draw is absent after a restart', async () => {
  const draws = ['1', '2', '3'].map((pumpNumber) => buildDraw({ pumpNumber }));
  const services = await renderApp({ draws });
  await pressButton('See all');

  await swipeRowLeft(getButton(/Pump 2/));
  await pressButton('Delete');
  await pressButton('Delete draw');
  await relaunchApp(services);

  expect(getDrawRowLabels()).toEqual([
    'Unassigned, Pump 3, Regular, 8.00 GPM, In range, 9:40 AM',
    'Unassigned, Pump 1, Regular, 8.00 GPM, In range, 9:40 AM',
  ]);
});

test('searching for "maple" lists only the Maple St draws', async () => {
  const draws = [buildDraw({ siteId: maple.id }), buildDraw({ siteId: harbor.id })];
  await renderApp({ sites: [maple, harbor], draws });
  await pressButton('See all');

  await enterText('Search by site', 'maple');

  expect(getDrawRowLabels()).toEqual(['Maple St, Pump 1, Regular, 8.00 GPM, In range, 9:40 AM']);
});

test('deleting a site and choosing Unassigned keeps both of its draws', async () => {
  await renderApp({ sites: [maple], draws: buildDraws(2, { siteId: maple.id }) });
  await pressButton('Sites');

  await pressButton('Options for Maple St');
  await pressButton('Delete');
  await selectOption('Unassigned');
  await pressButton('Delete site');
  await pressButton('Go back');

  expect(getDrawRowLabels()).toEqual([
    'Unassigned, Pump 1, Regular, 8.00 GPM, In range, 9:40 AM',
    'Unassigned, Pump 1, Regular, 8.00 GPM, In range, 9:39 AM',
  ]);
});
