import { bearingDeg, compassPoint, distanceM, type LatLng, type Route, routeSchema } from "@canyon-topo/core";
import { request } from "@/api/request";
import { currentWords, type Words } from "@/i18n/words";

export type Router<Way> = { route(from: LatLng, to: LatLng): Way };
type StraightLine = { distanceM: number; bearingDeg: number };

const asParam = ({ lat, lng }: LatLng): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** Rejects with `Refused` or `Unreachable`. */
export const serverRouter: Router<Promise<Route>> = {
  route: (from, to) =>
    request("/route", routeSchema, {
      query: { from: asParam(from), to: asParam(to), lang: currentWords().language },
      // The server has no need to know whose position this is.
      token: null,
    }),
};

export const straightLineRouter: Router<StraightLine> = {
  route: (from, to) => ({ distanceM: distanceM(from, to), bearingDeg: bearingDeg(from, to) }),
};

/** "64 m to the south". */
export function describeLine(line: StraightLine, { t, measures }: Words): string {
  return t(`navigate.toward.${compassPoint(line.bearingDeg)}`, {
    distance: measures.distance(line.distanceM),
  });
}
