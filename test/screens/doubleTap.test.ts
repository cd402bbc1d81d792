import { getButton, pressButton, queryButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

function listHostAncestors(element) {
  if (!element) return [];
  const ancestors = listHostAncestors(element.parent);
  return typeof element.type === 'string' ? [...ancestors, element] : ancestors;
}

/** Presses a button unless an ancestor captures the touch, as the responder system does. */
async function tapButton(name, { timestamp, pageX }) {
  const target = getButton(name);
  const event = { target, nativeEvent: { timestamp, pageX, pageY: 800 } };
  const ancestorProps = listHostAncestors(target).map(({ props }) => props);

  if (!ancestorProps.some((props) => props.onStartShouldSetResponderCapture?.(event))) {
    await pressButton(name);
  }
  ancestorProps.forEach((props) => props.onTouchEnd?.(event));
}

test.each([
  [299, 0, true],
  [300, 0, false],
  [100, 48, false],
])(
  'a tap on Discard %d ms after Stop and %d dp away is ignored: %s',
  async (intervalMs, distanceDp, expected) => {
    const { clock } = await renderApp();
    await pressButton('Start');
    clock.advanceTime(30_000);

    await tapButton('Stop', { timestamp: 1000, pageX: 60 });
    await tapButton('Discard', { timestamp: 1000 + intervalMs, pageX: 60 + distanceDp });

    expect(queryButton('Save') !== null).toBe(expected);
  },
);
