import { observationSchema, type PlacedReport } from "@canyon-topo/core";
import type { Written } from "@/features/outbox/outbox";
import { photosOf } from "./Photos";

/** A report that the server has, as the outbox and the form take it. */
export function asWritten(report: PlacedReport): Written {
  const { id, canyonId, canyonName, authorId, authorNickname } = report;
  const author = { id: authorId, nickname: authorNickname };
  const observation = observationSchema.parse(report);
  return { id, canyonId, canyonName, author, observation, photos: photosOf(report), onServer: "yes" };
}
