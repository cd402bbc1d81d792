import { screen } from '@testing-library/react-native';

import { saveManualDraw } from '../support/actions';
import { renderApp } from '../support/renderApp';

test('a draw is saved without any network request', async () => {
  const openConnection = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });
  const { clock } = await renderApp();

  await saveManualDraw(clock);

  expect(screen.getByText('Draw saved')).toBeOnTheScreen();
  expect(openConnection).not.toHaveBeenCalled();
});
