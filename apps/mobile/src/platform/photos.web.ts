import { getDocumentAsync } from "expo-document-picker";
import { type ChosenPhoto, JPEG_QUALITY } from "./photos.types";

// Not expo-image-manipulator, which resamples in JavaScript and freezes the page on a camera's photo.
async function shrink(file: File, sidePx: number): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, sidePx / Math.max(image.width, image.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.ceil(image.width * scale - 1e-6);
  canvas.height = Math.ceil(image.height * scale - 1e-6);
  const context = canvas.getContext("2d") as CanvasRenderingContext2D;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY).replace(/^data:.*?,/, "");
}

export async function pickPhotos(most: number): Promise<ChosenPhoto[]> {
  const { assets } = await getDocumentAsync({ type: "image/*", multiple: most > 1, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    URL.revokeObjectURL(uri);
    return file ? { name: file.name, shrink: (sidePx: number) => shrink(file, sidePx) } : [];
  });
}
