import { summarySchema } from "@canyon-topo/core";
import guide from "@/storage/frozen/guides.1.json";

/** A published canyon, as the server gives it. */
export const canyonDocument = (changes = {}) => ({ ...guide.data, ...changes });
export const canyonSummary = (changes = {}) => summarySchema.parse(canyonDocument(changes));
