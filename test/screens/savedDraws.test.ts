import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  getButton,
  getDrawRowLabels,
  pressButton,
  queryButton,
} from '../support/actions';
import { buildDraw, buildDraws, buildSite } from '../support/builders';
import { renderApp, runTimers, setAppState } from '../support/renderApp';
import { swipeRowLeft } from '../support/swipeRowLeft';

const ROW_NAME = /8\.00 GPM/;

async function renderSavedDraws(options) {
  const services = await renderApp(options);
  await pressButton('See all');
  return services;
}

function invokeDeleteAction() {
  fireEvent(getButton(ROW_NAME), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('an empty log points to the Meter', async () => {
  await renderSavedDraws();

  expect(screen.getByText('No draws yet — time your first draw on the Meter.')).toBeVisible();
});

test('groups the draws by day, newest first', async () => {
  await renderSavedDraws({ draws: [buildDraw({ minutesAgo: 48 * 60 }), ...buildDraws(2)] });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual(['Saved Draws', 'Today', 'Wed, Jan 6']);
});

test('a return to the app on the next day dates the draws of "Today"', async () => {
  const { clock } = await renderSavedDraws({ draws: [buildDraw()] });

  await setAppState('background');
  clock.advanceTime(24 * 3_600_000);
  await setAppState('active');

  expect(screen.getByRole('heading', { name: 'Fri, Jan 8' })).toBeVisible();
});

test('counts the draws against the limit', async () => {
  await renderSavedDraws({ draws: buildDraws(42) });

  expect(screen.getByText('42 of 100 draws')).toBeVisible();
});

test('searching for "unassigned" finds the draws without a site', async () => {
  const site = buildSite('Maple St');
  await renderSavedDraws({ sites: [site], draws: [buildDraw(), buildDraw({ siteId: site.id })] });

  await enterText('Search by site', 'unassigned');

  expect(getDrawRowLabels()).toEqual([expect.stringMatching(/^Unassigned, /)]);
});

test('a search without matches has its own empty state', async () => {
  await renderSavedDraws({ draws: [buildDraw()] });

  await enterText('Search by site', 'Elm');

  expect(screen.getByText('No draws match that site')).toBeVisible();
});

test('a row opens its draw', async () => {
  await renderSavedDraws({ draws: [buildDraw({ note: 'Retest' })] });

  await pressButton(ROW_NAME);

  expect(screen.getByText('Retest')).toBeVisible();
});

test('canceling a deletion keeps the draw and closes its row', async () => {
  await renderSavedDraws({ draws: [buildDraw()] });
  await swipeRowLeft(getButton(ROW_NAME));
  await pressButton('Delete');

  await pressButton('Cancel');
  await runTimers(3000);

  expect(getButton(ROW_NAME)).toBeVisible();
  expect(queryButton('Delete')).toBeNull();
});

test('a screen reader deletes a draw through an action', async () => {
  const { drawStore } = await renderSavedDraws({ draws: [buildDraw()] });

  invokeDeleteAction();
  await pressButton('Delete draw');

  expect(drawStore.listDraws()).toEqual([]);
});

test('a failed deletion says so and leaves the row', async () => {
  const { drawStore } = await renderSavedDraws({ draws: [buildDraw()] });
  drawStore.setWriteError(new Error('SQLITE_IOERR'));

  invokeDeleteAction();
  await pressButton('Delete draw');

  expect(screen.getByText("Couldn't delete draw")).toBeVisible();
  expect(getButton(ROW_NAME)).toBeVisible();
});

test('deleting a draw does not re-render another row', async () => {
  await renderSavedDraws({ draws: [buildDraw(), buildDraw({ gpm: 7 })] });
  const initialProps = getButton(/7\.00 GPM/).props;
  invokeDeleteAction();

  await pressButton('Delete draw');

  expect(getButton(/7\.00 GPM/).props).toBe(initialProps);
});

test('a row pressed between its deletion and the reload says that the draw was deleted', async () => {
  await renderSavedDraws({ draws: [buildDraw()] });
  const row = getButton(ROW_NAME);
  invokeDeleteAction();

  await act(async () => {
    fireEvent.press(getButton('Delete draw'));
    fireEvent.press(row);
  });

  expect(screen.getByText('This draw was deleted')).toBeVisible();
});
