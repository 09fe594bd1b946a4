import { randomBytes } from "node:crypto";
import { MAX_PHOTO_BYTES } from "@canyon-topo/core";
import sharp from "sharp";
import { expect, test } from "vitest";
import { photoOf, plainImage, reportBody } from "../testing/reports";
import { MODERATOR, serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn();
const jpeg = await plainImage().jpeg().toBuffer();
const post = (canyon, body) => server.call("POST", `/canyons/${canyon.id}/reports`, { as, body });

test("a photo is turned upright, shrunk, and loses its metadata", async () => {
  const sideways = await plainImage(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: "A Person" },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "44/1 6/1 0/1" },
    })
    .jpeg()
    .toBuffer();
  expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.anything() });
  const { photos } = await server.addReport(as, await server.addCanyon(as), { photos: [photoOf(sideways)] });
  expect(photos).toMatchObject([{ width: 800, height: 1600 }]);
  for (const [url, height] of [
    [photos[0].url, 1600],
    [photos[0].thumbnailUrl, 400],
  ]) {
    const { bytes, headers } = await server.call("GET", url);
    const { exif, icc, xmp, orientation, ...shape } = await sharp(bytes).metadata();
    expect(shape).toMatchObject({ format: "jpeg", width: height / 2, height });
    expect(exif ?? icc ?? xmp ?? orientation).toBeUndefined();
    expect(headers).toMatchObject({ "content-type": "image/jpeg", "cache-control": "no-cache" });
  }
});

test("a report with photos can be repeated, and other photos under its id are a conflict", async () => {
  const canyon = await server.addCanyon(as);
  const files = [jpeg, await plainImage().png().toBuffer(), await plainImage().webp().toBuffer()];
  const body = reportBody({ photos: files.map(photoOf) });
  const first = await post(canyon, body);
  expect(first.body.photos.map(({ id }) => id)).toEqual(body.photos.map(({ id }) => id));
  expect((await post(canyon, body)).body).toEqual(first.body);
  const swapped = body.photos.map(({ id }) => ({ ...photoOf(jpeg), id }));
  expect((await post(canyon, { ...body, photos: swapped })).status).toBe(409);
});

test("an edit keeps, moves, adds and removes photos", async () => {
  const report = await server.addReport(as, await server.addCanyon(as), {
    photos: [jpeg, jpeg].map(photoOf),
  });
  const edit = (changes) =>
    server.ok("PUT", `/canyons/${report.canyonId}/reports/${report.id}`, {
      as,
      body: { ...report, ...changes },
    });
  expect((await edit({ warning: true, photos: undefined })).photos).toEqual(report.photos);
  const added = photoOf(jpeg);
  expect((await edit({ photos: [report.photos[1], added] })).photos).toMatchObject([
    report.photos[1],
    { id: added.id },
  ]);
  expect((await server.call("GET", report.photos[0].url)).status).toBe(404);
});

const noise = await sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
  .jpeg()
  .toBuffer();
const NOT_AN_IMAGE = "Photo 2 is not a JPEG, PNG or WebP image, or is damaged";

test.each([
  ["text", Buffer.from("not a photo"), 422, NOT_AN_IMAGE],
  ["an empty file", Buffer.alloc(0), 422, NOT_AN_IMAGE],
  ["SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422, NOT_AN_IMAGE],
  ["a JPEG cut short", noise.subarray(0, noise.length / 2), 422, NOT_AN_IMAGE],
  [
    "too many bytes",
    Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]),
    413,
    "Photo 2 is larger than 1.9 MB",
  ],
  [
    "too many pixels",
    await plainImage(6400, 6400).jpeg({ quality: 1 }).toBuffer(),
    413,
    "Photo 2 has more than 40 million pixels",
  ],
  ["no file", null, 422, "Photo 2 came without its file"],
])("%s is refused, and the report with it", async (_, file, status, message) => {
  const canyon = await server.addCanyon(as);
  const second = file ? photoOf(file) : { id: crypto.randomUUID() };
  expect(await post(canyon, reportBody({ photos: [photoOf(jpeg), second] }))).toMatchObject({
    status,
    body: { message },
  });
  expect((await server.ok("GET", `/canyons/${canyon.id}/reports`)).reports).toEqual([]);
});

test("the gallery holds the reports with photos, and a hidden one takes its photos along", async () => {
  const canyon = await server.addCanyon(as);
  const report = await server.addReport(as, canyon, { photos: [photoOf(jpeg)] });
  await server.addReport(as, canyon);
  const gallery = async () => (await server.ok("GET", `/canyons/${canyon.id}/photos`)).reports;
  expect(await gallery()).toMatchObject([{ id: report.id, photos: report.photos }]);
  const moderator = await server.signIn(MODERATOR);
  const body = { action: "hide", targetType: "report", targetId: report.id, reason: "Off topic" };
  await server.ok("POST", "/moderation/actions", { as: moderator, body });
  expect(await gallery()).toEqual([]);
  const statusFor = async (viewer) => (await server.call("GET", report.photos[0].url, { as: viewer })).status;
  expect(await Promise.all([undefined, as, moderator].map(statusFor))).toEqual([404, 200, 200]);
});
