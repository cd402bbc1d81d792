import type { PictureRef } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { calculateCropRegion, FRAME_WIDTH } from '@/domain/framing';
import { decodeJpegFrame } from '@/reader/decodeJpegFrame';

import type { GrayscaleFrame } from '../types';

/** A JPEG file in the cache is the only route from a native image to its pixels. */
async function readJpegBytes(image: ImageRef): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Returns the pixels of the framing box. The caller releases `picture`. */
export async function extractFrame(picture: PictureRef): Promise<GrayscaleFrame> {
  const context = ImageManipulator.manipulate(picture);
  let image: ImageRef | undefined;
  try {
    context.crop(calculateCropRegion(picture)).resize({ width: FRAME_WIDTH });
    image = await context.renderAsync();
    return decodeJpegFrame(await readJpegBytes(image));
  } finally {
    image?.release();
    context.release();
  }
}

/** Deletes the file that remains when the app is killed during a capture. */
export function deleteCachedFrames(): void {
  try {
    const frameDirectory = new Directory(Paths.cache, 'ImageManipulator');
    if (frameDirectory.exists) frameDirectory.delete();
  } catch {
    // A cache error must not prevent the launch. The next launch repeats the deletion.
  }
}
