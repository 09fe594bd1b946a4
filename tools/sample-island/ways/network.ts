import type { LatLng } from "@canyon-topo/core";
import { item, metresBetween, rounded, type Spot, toLatLng } from "../ground";
import { waySpot } from "./router";

export type WayTags = {
  highway: "secondary" | "tertiary" | "residential" | "path";
  name?: string;
  ref?: string;
  junction?: "roundabout";
};

/** A way as the router lays it. Ways meet where they share a cell. */
export type Laid = { cells: number[]; tags: WayTags };
export type Way = { line: Spot[]; tags: WayTags };

/** OpenStreetMap's model: ways that meet share a node. Ids count from 1. */
export type RoadNetwork = {
  nodes: ({ id: number } & LatLng)[];
  ways: { id: number; nodes: number[]; tags: WayTags }[];
};

const ROUNDABOUT_M = 18;
const ROUNDABOUT_NODES = 16;

/** Rounds each way between its junctions, which stay where they are. The result is in the same order. */
export function smoothWays(laid: Laid[]): Way[] {
  const uses = new Map<number, number>();
  for (const cell of laid.flatMap(({ cells }) => cells)) uses.set(cell, (uses.get(cell) ?? 0) + 1);
  return laid.map(({ cells, tags }) => {
    const line = [waySpot(item(cells, 0))];
    let start = 0;
    for (let at = 1; at < cells.length; at++) {
      if (at < cells.length - 1 && uses.get(item(cells, at)) === 1) continue;
      line.push(...rounded(cells.slice(start, at + 1).map(waySpot), 2).slice(1));
      start = at;
    }
    return { line, tags };
  });
}

/** Puts a ring, driven anticlockwise, in place of the junction at which some ways end. */
export function withRoundabout(ways: Way[], centre: Spot): Way[] {
  const radius = ROUNDABOUT_M / metresBetween([0, 0], [1, 0]);
  const ring = Array.from({ length: ROUNDABOUT_NODES }, (_, at): Spot => {
    const angle = (2 * Math.PI * at) / ROUNDABOUT_NODES;
    return [centre[0] + radius * Math.cos(angle), centre[1] - radius * Math.sin(angle)];
  });
  const nearest = (to: Spot): Spot =>
    ring.reduce((best, spot) => (metresBetween(spot, to) < metresBetween(best, to) ? spot : best));
  const outside = (spot: Spot): boolean => metresBetween(spot, centre) > ROUNDABOUT_M * 1.3;
  const joined = ways.map(({ line, tags }) => {
    const kept = line.filter(outside);
    if (!outside(item(line, 0))) kept.unshift(nearest(item(kept, 0)));
    if (!outside(item(line, -1))) kept.push(nearest(item(kept, -1)));
    return { line: kept, tags };
  });
  return [
    ...joined,
    { line: [...ring, item(ring, 0)], tags: { highway: "secondary", junction: "roundabout" } },
  ];
}

export function toNetwork(ways: Way[]): RoadNetwork {
  const nodes = new Map<string, RoadNetwork["nodes"][number]>();
  function nodeId(spot: Spot): number {
    const node = nodes.get(`${spot}`) ?? { id: nodes.size + 1, ...toLatLng(spot) };
    nodes.set(`${spot}`, node);
    return node.id;
  }
  const numbered = ways.map(({ line, tags }, at) => ({ id: at + 1, nodes: line.map(nodeId), tags }));
  return { nodes: [...nodes.values()], ways: numbered };
}
