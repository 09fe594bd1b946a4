import {
  type Canyon,
  canyonInputSchema,
  type ObstacleInput,
  type ObstacleType,
  obstacleInputSchema,
  SEGMENTS,
  type Segment,
  type TrackInput,
} from "@canyon-topo/core";
import * as z from "zod";
import { currentWords } from "@/i18n/words";
import { newId, sha256 } from "@/platform/crypto";
import { CONTENT_FIELDS, type Content, type Draft, type DraftObstacle, type DraftTrack } from "./format";

/** What two versions of a canyon are compared by, and what an author chooses between in a conflict. */
export const PARTS = [...CONTENT_FIELDS, ...SEGMENTS];
export type Part = (typeof PARTS)[number];
export type Prints = Record<string, string>;
export type Version = Pick<Draft, "content" | "tracks">;

export const isSegment = (part: Part): part is Segment => SEGMENTS.some((segment) => segment === part);

export const identified = <Item extends { id?: string }>(item: Item): Item & { id: string } => ({
  ...item,
  id: item.id ?? newId(),
});

export const newObstacle = (type: ObstacleType): DraftObstacle =>
  identified<ObstacleInput>(obstacleInputSchema.parse({ type }));

export function draftTrack({ segment, points, breaks }: TrackInput): DraftTrack {
  return { segment, points, breaks, file: newId() };
}

/** In the order of an outing, with `track` as its leg, or without that leg. */
export function withLeg(tracks: readonly DraftTrack[], segment: Segment, track?: DraftTrack): DraftTrack[] {
  return SEGMENTS.flatMap((leg) => (leg === segment ? track : legOf(tracks, leg)) ?? []);
}

export function legOf(tracks: readonly DraftTrack[], leg: Segment): DraftTrack | undefined {
  return tracks.find(({ segment }) => segment === leg);
}

/** The server's rules for a draft's content. Blank lines in the equipment are only the author's spacing. */
export const contentInputSchema = canyonInputSchema.omit({ status: true, tracks: true }).extend({
  equipment: z
    .array(z.string())
    .default([])
    .transform((lines) => lines.filter((line) => line.trim()))
    .pipe(canyonInputSchema.shape.equipment.unwrap()),
});

/** The fields as the server stores them: trimmed, in one order, and without what it derives. Throws on a bad one. */
export function storedForm(fields: object): Content {
  const { obstacles, pois, ...rest } = contentInputSchema.parse(fields);
  return { ...rest, obstacles: obstacles.map(identified), pois: pois.map(identified) };
}

export function versionOf(canyon: Canyon): Version {
  return { content: storedForm(canyon), tracks: canyon.tracks.map(draftTrack) };
}

const fingerprint = (value: unknown): Promise<string> =>
  sha256(new TextEncoder().encode(JSON.stringify(value ?? null)));

/** Tells later which parts changed, without keeping a second copy of the canyon on the device. */
export async function printsOf({ content, tracks }: Version): Promise<Prints> {
  const valueOfPart = (part: Part): unknown => {
    if (!isSegment(part)) return content[part];
    const track = legOf(tracks, part);
    return track && [track.breaks, track.points.map(({ lat, lng, ele }) => [lat, lng, ele])];
  };
  return Object.fromEntries(
    await Promise.all(PARTS.map(async (part) => [part, await fingerprint(valueOfPart(part))])),
  );
}

export const wholePrint = (prints: Prints): Promise<string> => fingerprint(PARTS.map((part) => prints[part]));

export async function baseOf(
  canyon: Canyon,
  version = versionOf(canyon),
): Promise<NonNullable<Draft["base"]>> {
  return { version: canyon.version, status: canyon.status, prints: await printsOf(version) };
}

export function blankDraft(canyonId: string, ownerId: string | null): Draft {
  return {
    canyonId,
    ownerId,
    editedAt: new Date().toISOString(),
    unsent: false,
    content: { ...storedForm({ name: "-" }), name: "" },
    tracks: [],
    unread: {},
    ropeMeans: null,
    notebook: "",
    notation: currentWords().language,
    drawing: null,
    cutting: null,
    base: null,
    unanswered: [],
  };
}

export async function draftOf(canyon: Canyon, ownerId: string | null): Promise<Draft> {
  const version = versionOf(canyon);
  return {
    ...blankDraft(canyon.id, ownerId),
    ...version,
    ropeMeans: canyon.statedRopeM === null ? null : "total",
    base: await baseOf(canyon, version),
  };
}
