import type { CanyonInput, Observation, ObstacleInput, PoiKind, Segment } from "@canyon-topo/core";

/** What an author posts to publish a canyon. */
export type CanyonDocument = CanyonInput & { id: string };

/** Fixed, so that links keep working and a load that was interrupted can be repeated. */
export function sampleId(number: number): string {
  return `5a3b1e00-0000-4000-8000-${String(number).padStart(12, "0")}`;
}

type SampleReport = Pick<Observation, "waterLevel" | "anchorState" | "text"> &
  Partial<Pick<Observation, "obstacleId" | "warning" | "descended" | "waterTempC">> & {
    daysAgo: number;
    /** Which of the sample accounts posts it. */
    account: number;
  };

/** The written part of a canyon. Its places, tracks, drop and walking times come from the ground. */
export type Story = {
  site: {
    streamName: string;
    roadName: string;
    pathName: string;
    /** The height above the sea at which the descent ends. */
    endM: number;
    wallM: number;
    shuttle: boolean;
  };
  /** Obstacles get the ids obstacle-1, obstacle-2 and so on. */
  guide: Partial<Omit<CanyonInput, "obstacles">> & { name: string; obstacles: Partial<ObstacleInput>[] };
  checkedDaysAgo?: number;
  /** `share` is how far along its leg the place lies. */
  pois: { kind: PoiKind; name: string; on: Segment; share: number }[];
  reports: SampleReport[];
};
