import { appendFile, mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  COLUMN_COUNT,
  INPUT_CHANNEL_COUNT,
  INPUT_HEIGHT,
  INPUT_WIDTH,
  SYMBOLS,
} from '@/reader/networkFormat';

import { createTrainingSamples, INPUT_SCALE, TARGET_FIELD_COUNT } from './trainingSamples';

const USAGE = 'Usage: npm run reader:render -- OUTPUT_DIRECTORY SHARD_INDEX...';
const FRAMES_PER_SHARD = 10_000;

/** The record layout that dataset.py reads. */
const DATASET_FORMAT = {
  inputShape: [INPUT_HEIGHT, INPUT_WIDTH, INPUT_CHANNEL_COUNT],
  inputScale: INPUT_SCALE,
  targetShape: [COLUMN_COUNT, TARGET_FIELD_COUNT],
  classCount: SYMBOLS.length,
};

/** A shard depends only on its index, so several processes can render one dataset. */
async function renderShard(outputDirectory: string, shardIndex: number): Promise<void> {
  const shardPath = path.join(outputDirectory, `shard-${shardIndex}.bin`);
  const partialPath = `${shardPath}.partial`;
  await writeFile(partialPath, '');
  for (let frameIndex = 0; frameIndex < FRAMES_PER_SHARD; frameIndex++) {
    const samples = createTrainingSamples(shardIndex * FRAMES_PER_SHARD + frameIndex);
    const arrays = samples.flatMap(({ input, target }) => [input, target]);
    // Awaiting also lets the event loop run the finalizers that free canvas memory.
    await appendFile(partialPath, Buffer.concat(arrays.map(({ buffer }) => Buffer.from(buffer))));
  }
  await rename(partialPath, shardPath);
  console.log(shardPath);
}

async function renderDataset([outputDirectory, ...shardArguments]: string[]): Promise<void> {
  const shardIndexes = shardArguments.map(Number);
  if (!outputDirectory || shardIndexes.length === 0 || !shardIndexes.every(Number.isInteger)) {
    console.error(USAGE);
    process.exit(2);
  }
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'format.json'), JSON.stringify(DATASET_FORMAT));
  for (const shardIndex of shardIndexes) await renderShard(outputDirectory, shardIndex);
}

void renderDataset(process.argv.slice(2));
