import { LANGUAGES, UNITS } from "@canyon-topo/core";
import * as z from "zod";
import type { Format } from "./format";
import { createRecord } from "./record";

export const THEMES = ["device", "light", "dark"] as const;

const settingsSchema = z.object({
  safetyNoticeRead: z.boolean(),
  language: z.enum(["device", ...LANGUAGES]),
  units: z.enum(UNITS),
  theme: z.enum(THEMES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsFormat: Format<Settings> = { name: "settings", version: 1, schema: settingsSchema };

export const settings = createRecord(settingsFormat, {
  safetyNoticeRead: false,
  language: "device",
  units: "metric",
  theme: "device",
});
