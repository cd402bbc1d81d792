export type Size = { width: number; height: number };

type CropRegion = Size & { originX: number; originY: number };

/**
 * Width to height of the camera view. At 9:16, a 3:4 image and a 9:16 image are both scaled to the
 * view's height, so the mapping holds when the preview stream and the photo differ in shape.
 */
export const CAMERA_VIEW_ASPECT_RATIO = 9 / 16;

/** The framing box is centered in the camera view. `widthRatio` is its share of the view's width. */
export const FRAMING_BOX = { widthRatio: 0.86, aspectRatio: 3.5 };

/** The width in pixels to which a crop is resized for the reader. */
export const FRAME_WIDTH = 480;

/** Added to each side of the box, as a share of its size, so that a digit at its edge is whole. */
const CROP_PADDING_RATIO = 0.06;

/** The photo follows the phone's physical orientation, although the app is locked to portrait. */
export function isSidewaysPhoto(photo: Size): boolean {
  return photo.width > photo.height;
}

/** Maps the padded framing box to whole pixels of `photo`, which aspect-fills the camera view. */
export function calculateCropRegion(photo: Size): CropRegion {
  const visibleWidth = Math.min(photo.width, photo.height * CAMERA_VIEW_ASPECT_RATIO);
  const width = Math.round(visibleWidth * FRAMING_BOX.widthRatio * (1 + 2 * CROP_PADDING_RATIO));
  const height = Math.round(width / FRAMING_BOX.aspectRatio);
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
