/** A photo's size in pixels. Pixel coordinates start at the top left, with y down. */
export interface PhotoSize {
  readonly width: number;
  readonly height: number;
}

export function getDiagonal(size: PhotoSize): number {
  return Math.hypot(size.width, size.height);
}
