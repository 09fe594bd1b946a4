import * as z from "zod";
import { text } from "../contract/fields";
import { latLngSchema } from "../geo/position";
import { partIdSchema } from "./obstacle";

export const POI_KINDS = ["parking", "spring", "viewpoint", "shelter", "exit", "other"] as const;
export type PoiKind = (typeof POI_KINDS)[number];

export const MAX_POIS = 100;

export const poiInputSchema = z.object({
  id: partIdSchema.optional(),
  kind: z.enum(POI_KINDS),
  name: text(200).default(""),
  position: latLngSchema,
});
export type PoiInput = z.infer<typeof poiInputSchema>;

export const poiSchema = poiInputSchema.extend({ id: z.string(), canyonId: z.string() });
