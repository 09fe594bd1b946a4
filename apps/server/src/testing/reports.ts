import { randomUUID } from "node:crypto";
import sharp from "sharp";

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

export function reportBody(changes = {}) {
  return {
    id: randomUUID(),
    visitDate: daysAgo(1),
    waterLevel: "normal",
    anchorState: "good",
    text: "Clear water, all anchors in place.",
    ...changes,
  };
}

export const plainImage = (width = 60, height = 40, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } });

export const photoOf = (file) => ({ id: randomUUID(), data: file.toString("base64") });
