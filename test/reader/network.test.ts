import { statSync } from 'node:fs';

import { decodeInt8, loadLayers } from '@/reader/loadLayers';
import { runNetwork } from '@/reader/network';
import { INPUT_CHANNEL_COUNT, INPUT_HEIGHT, INPUT_WIDTH } from '@/reader/networkFormat';

import fixture from '../fixtures/readerForwardPass.json';

test('the forward pass matches the output that PyTorch exported', async () => {
  const input = {
    width: INPUT_WIDTH,
    height: INPUT_HEIGHT,
    channelCount: INPUT_CHANNEL_COUNT,
    values: Float32Array.from(
      decodeInt8(fixture.inputBase64),
      (value) => value / fixture.inputScale,
    ),
  };

  const output = await runNetwork(await loadLayers(), input);

  expect([...output.values]).toEqual(
    fixture.expectedOutput.map((value) => expect.closeTo(value, 3)),
  );
});

test('the weights take at most 250 KB', () => {
  expect(statSync(require.resolve('@/reader/weights.json')).size).toBeLessThanOrEqual(250_000);
});
