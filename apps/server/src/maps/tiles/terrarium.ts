import sharp from "sharp";

/** A square of heights in metres, row by row. NaN where the source has none. */
export type Heights = { size: number; metres: Float32Array };

const SEA_LEVEL = 32_768;
const LOWEST_M = -12_000;

export async function decodeHeights(image: Uint8Array): Promise<Heights> {
  // A colour profile would shift the channels, which here are digits.
  const { data, info } = await sharp(image, { ignoreIcc: true, limitInputPixels: 2048 ** 2 })
    .removeAlpha()
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  const metres = new Float32Array(info.width * info.height);
  for (let pixel = 0; pixel < metres.length; pixel++) {
    const height = data.readUIntBE(pixel * 3, 3) / 256 - SEA_LEVEL;
    metres[pixel] = height < LOWEST_M ? Number.NaN : height;
  }
  return { size: info.width, metres };
}

/** Lossless WebP of heights rounded to the metre: shading cannot show the rest, and it is half the size. */
export function encodeHeights({ size, metres }: Heights): Promise<Buffer> {
  const pixels = Buffer.alloc(metres.length * 3);
  metres.forEach((height, pixel) => {
    pixels.writeUInt16BE(Math.min(Math.round(height || 0) + SEA_LEVEL, 0xffff), pixel * 3);
  });
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } })
    .webp({ lossless: true, effort: 2 })
    .toBuffer();
}
