import { hash } from "node:crypto";
import { MAX_PHOTO_BYTES, PHOTO_SIDE_PX, type PhotoInput } from "@canyon-topo/core";
import sharp from "sharp";
import type { photos } from "../db/schema";
import { refuse } from "../http/refusal";

const MAX_PHOTO_PIXELS = 40_000_000;
const THUMBNAIL_SIDE_PX = 400;

// Checked before sharp sees the file, so that its decoders for SVG, TIFF and the rest never run on an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

type Image = Omit<typeof photos.$inferSelect, "reportId" | "id" | "position">;
/** With no image, it names a photo that the report already has. */
export type SentPhoto = { id: string; image: Image | null };

/** One after another, so that a request holds one decoded image at a time. */
export async function reencodePhotos(inputs: readonly PhotoInput[]): Promise<SentPhoto[]> {
  const sent: SentPhoto[] = [];
  for (const { id, data } of inputs) {
    const image = data === undefined ? null : await reencode(Buffer.from(data, "base64"), sent.length + 1);
    sent.push({ id, image });
  }
  return sent;
}

/** Upright, and without metadata: a phone's photo says where its owner was. */
async function reencode(file: Buffer, number: number): Promise<Image> {
  if (file.length > MAX_PHOTO_BYTES) {
    throw refuse("too_large", "posting.photo.tooLarge", { number, megabytes: MAX_PHOTO_BYTES / 1e6 });
  }
  const unreadable = (): never => {
    throw refuse("broken_rule", "posting.photo.notImage", { number });
  };
  if (!JPEG_PNG_OR_WEBP.test(file.toString("hex", 0, 12))) unreadable();
  const source = sharp(file, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const size = await source.metadata().catch(unreadable);
  if (size.width * size.height > MAX_PHOTO_PIXELS) {
    throw refuse("too_large", "posting.photo.tooManyPixels", { number, megapixels: MAX_PHOTO_PIXELS / 1e6 });
  }
  const { data: image, info } = await shrink(source, PHOTO_SIDE_PX)
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  return {
    sentSha256: hash("sha256", file),
    width: info.width,
    height: info.height,
    image,
    thumbnail: await shrink(sharp(image), THUMBNAIL_SIDE_PX).toBuffer(),
  };
}

type Pipeline = ReturnType<typeof sharp>;

function shrink(source: Pipeline, side: number): Pipeline {
  return source
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 });
}
