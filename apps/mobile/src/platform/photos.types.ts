export type ChosenPhoto = {
  name: string;
  /** An upright JPEG as base64, at most `sidePx` wide and high, with no metadata. Throws if it is not an image. */
  shrink(sidePx: number): Promise<string>;
};

/** At 1600 px this gives a few hundred kB, which one bar of signal can carry. */
export const JPEG_QUALITY = 0.7;
