/** Enough to show a hairline crack, at about a tenth of the camera's file size. */
const LONGEST_SIDE = 1600;
export const JPEG_QUALITY = 0.7;

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: { width: number; height: number }, longestSide = LONGEST_SIDE) {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
