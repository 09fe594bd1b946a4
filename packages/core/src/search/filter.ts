import * as z from "zod";
import { COMMITMENTS, type Commitment, GRADES } from "../canyon/schema";
import { dateSchema, refusal, text } from "../contract/fields";
import { type Bbox, type LatLng, latLngSchema } from "../geo/position";
import type { CoreKey } from "../messages/translate";

export const CANYON_SORTS = ["match", "distance", "report", "time", "name"] as const;

/** Both ends included. */
export type GradeRange<Grade = number> = { min: Grade; max: Grade };

/** A parameter that may be absent or empty, as a cleared field leaves it. `read` gives null to refuse it. */
function parameter<Value>(
  read: (typed: string) => Value | null,
  problem: CoreKey,
  description: string,
): z.ZodOptional<z.ZodType<Value | undefined, string>> {
  return text(200)
    .transform((typed, context) => {
      const value = typed === "" ? undefined : read(typed);
      if (value === null) context.addIssue({ code: "custom", ...refusal(problem) });
      return value ?? undefined;
    })
    .optional()
    .describe(description);
}

function readNumber(typed: string): number {
  return /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*$/i.test(typed) ? Number(typed) : Number.NaN;
}

function readAmount(typed: string): number | null {
  const amount = readNumber(typed);
  return amount >= 0 && Number.isFinite(amount) ? amount : null;
}

export function readPositionParam(typed: string): LatLng | null {
  const [lat, lng, ...rest] = typed.split(",").map(readNumber);
  return rest.length > 0 ? null : (latLngSchema.safeParse({ lat, lng }).data ?? null);
}

/** West is greater than east when the box crosses the antimeridian. */
function readBbox(typed: string): Bbox | null {
  const [west, south, east, north, ...rest] = typed.split(",").map(readNumber);
  const low = latLngSchema.safeParse({ lat: south, lng: west }).data;
  const high = latLngSchema.safeParse({ lat: north, lng: east }).data;
  return low && high && rest.length === 0 && low.lat <= high.lat
    ? [low.lng, low.lat, high.lng, high.lat]
    : null;
}

function rangeOn<Grade>(scale: readonly Grade[]) {
  return (typed: string): GradeRange<Grade> | null => {
    const ends = typed.toUpperCase().split("-");
    const [from = -1, to = from] = ends.map((end) => scale.map(String).indexOf(end.trim()));
    const min = scale[from];
    const max = scale[to];
    return min && max && from <= to && ends.length <= 2 ? { min, max } : null;
  };
}

const asTyped = (typed: string): string => typed;
const FLAGS = new Map([
  ["true", true],
  ["1", true],
  ["false", false],
  ["0", false],
]);

/** The parameters of GET /canyons and of the app's address. */
export const canyonFilterSchema = z.object({
  q: parameter(asTyped, "field.type.string", "Words of the name or region"),
  bbox: parameter(readBbox, "filter.bbox", "west,south,east,north around the start"),
  vertical: parameter(rangeOn<number>(GRADES), "filter.grade", "3, or 2-4"),
  aquatic: parameter(rangeOn<number>(GRADES), "filter.grade", "3, or 2-4"),
  commitment: parameter(rangeOn(COMMITMENTS), "filter.commitment", "II, or I-III"),
  maxTotalMin: parameter(readAmount, "filter.amount", "The longest day, in minutes"),
  region: parameter(asTyped, "field.type.string", "A region, in any case and with or without accents"),
  maxRopeM: parameter(readAmount, "filter.amount", "The rope at hand, as a total in metres"),
  oneCar: parameter((typed) => FLAGS.get(typed) ?? null, "field.type.boolean", "true: no shuttle"),
  month: parameter(
    (typed) => (/^(0?[1-9]|1[0-2])$/.test(typed) ? Number(typed) : null),
    "filter.month",
    "One of the canyon's best months, 1 to 12",
  ),
  openOn: parameter(
    (typed) => dateSchema.safeParse(typed).data ?? null,
    "field.format.date",
    "YYYY-MM-DD: leaves out what is known to be closed that day",
  ),
  near: parameter(readPositionParam, "filter.near", "lat,lng from which sort=distance measures"),
  sort: parameter(
    (typed) => CANYON_SORTS.find((sort) => sort === typed) ?? null,
    "filter.sort",
    CANYON_SORTS.join(", "),
  ),
});
export type CanyonFilter = z.infer<typeof canyonFilterSchema>;
export type CanyonFilterParams = z.input<typeof canyonFilterSchema>;

/** The inverse of the schema. What filters nothing is left out, which keeps addresses short. */
export function canyonFilterParams(filter: CanyonFilter): CanyonFilterParams {
  const range = (grades: GradeRange<number | Commitment> | undefined): string | undefined =>
    grades && (grades.min === grades.max ? `${grades.min}` : `${grades.min}-${grades.max}`);
  const params: Record<keyof CanyonFilter, string | undefined> = {
    q: filter.q,
    bbox: filter.bbox?.join(","),
    vertical: range(filter.vertical),
    aquatic: range(filter.aquatic),
    commitment: range(filter.commitment),
    maxTotalMin: filter.maxTotalMin?.toString(),
    region: filter.region,
    maxRopeM: filter.maxRopeM?.toString(),
    oneCar: filter.oneCar ? "true" : undefined,
    month: filter.month?.toString(),
    openOn: filter.openOn,
    near: filter.near && `${filter.near.lat},${filter.near.lng}`,
    sort: filter.sort,
  };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value));
}
