import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { createTotalReader } from '@/reader/createTotalReader';
import { decodeJpegFrame } from '@/reader/decodeJpegFrame';
import type { RecognizedTotal, TotalReader } from '@/services/types';

const USAGE = 'Usage: npm run --silent reader:read -- FILE...';

/** A file that cannot be decoded is reported on stderr and fails the run, but does not stop it. */
async function readJpegFile(reader: TotalReader, path: string): Promise<RecognizedTotal | null> {
  try {
    // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
    const jpegBytes = await readFile(resolve(String(process.env.INIT_CWD ?? ''), path));
    return await reader.read(decodeJpegFrame(jpegBytes));
  } catch (error) {
    console.error(`Cannot read ${path} as a JPEG: ${String(error)}`);
    process.exitCode = 1;
    return null;
  }
}

async function printTotals(paths: string[]): Promise<void> {
  if (paths.length === 0) {
    console.error(USAGE);
    process.exit(2);
  }
  const reader = createTotalReader();
  for (const path of paths) {
    const total = await readJpegFile(reader, path);
    console.log(
      JSON.stringify({ path, value: total?.value ?? null, confidence: total?.confidence ?? 0 }),
    );
  }
}

void printTotals(process.argv.slice(2));
