import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeServices } from '../fakes/createFakeServices';
import { getButton, getDrawRowLabels, pressButton, saveManualDraw } from '../support/actions';
import { launchApp, renderApp, runTimers } from '../support/renderApp';

test('the splash screen stays until the database is ready', async () => {
  await launchApp(() => new Promise((resolve) => setTimeout(resolve, 500, createFakeServices())));
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await runTimers(500);

  expect(SplashScreen.hide).toHaveBeenCalled();
});

describe('after a storage error', () => {
  // React logs each error that reaches a boundary.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => console.error.mockRestore());

  test('an error screen with the root cause replaces the splash screen', async () => {
    const cause = new Error('database is locked');

    await launchApp(() => Promise.reject(new Error('Failed to run the query', { cause })));

    expect(screen.getByText('database is locked')).toBeVisible();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('Retry opens the database again', async () => {
    const createServices = jest.fn(async () => createFakeServices());
    await launchApp(createServices.mockRejectedValueOnce(new Error('SQLITE_BUSY')));

    await pressButton('Retry');

    expect(getButton('Start')).toBeVisible();
  });

  test('a failed read after Save is reported, and Retry lists the draw', async () => {
    const { drawStore: workingStore } = createFakeServices();
    const listDraws = jest.fn(workingStore.listDraws);
    const { clock } = await renderApp({ drawStore: { ...workingStore, listDraws } });
    listDraws.mockImplementation(() => {
      throw new Error('SQLITE_IOERR');
    });
    await saveManualDraw(clock);
    expect(screen.getByText("Couldn't open your draws")).toBeVisible();

    listDraws.mockImplementation(workingStore.listDraws);
    await pressButton('Retry');

    expect(getDrawRowLabels()).toHaveLength(1);
  });
});
