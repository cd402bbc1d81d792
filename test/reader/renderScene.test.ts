import { createRandom } from '../../tools/display-renderer/random';
import { renderScene, type SceneOptions } from '../../tools/display-renderer/renderScene';

function renderVolume(seed: number, options: Partial<SceneOptions> = {}) {
  return renderScene(createRandom(seed), {
    text: '24.780',
    frameSize: { width: 144, height: 40 },
    ...options,
  });
}

test('renders the same frame from the same seed', () => {
  expect(renderVolume(1)).toEqual(renderVolume(1));
});

test('renders different frames from different seeds', () => {
  expect(renderVolume(1).frame).not.toEqual(renderVolume(2).frame);
});

test.each([
  { name: 'a whole row with its text', options: {}, expectedPattern: /^24\.780$/ },
  { name: 'changing digits', options: { changingDigitCount: 2 }, expectedPattern: /^24\.7~~$/ },
  { name: 'a digit that the frame cuts', options: { isCut: true }, expectedPattern: /#/ },
  { name: 'nothing in a blank window', options: { isBlank: true }, expectedPattern: /^$/ },
])('labels $name', ({ options, expectedPattern }) => {
  const { labels } = renderVolume(1, options);

  expect(labels.map(({ symbol }) => symbol).join('')).toMatch(expectedPattern);
});
