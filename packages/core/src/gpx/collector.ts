import type { Message } from "../messages/translate";
import { MIN_TRACK_POINTS, type TrackLine, type TrackPoint } from "../track/schema";
import { readElevation, readPosition, readTime } from "./values";

/** `name` and `symbol` are empty when the file gives none. */
export type GpxWaypoint = TrackPoint & { name: string; symbol: string };

export type GpxTrack = TrackLine & {
  /** For each point, milliseconds since 1970, or null when it has no readable time. */
  times: (number | null)[];
  waypoints: GpxWaypoint[];
};

/** Thrown to leave the XML parser at once. */
export class GpxRefusal extends Error {
  constructor(readonly reason: Message) {
    super(reason.key);
  }
}

/** Reads one element. It gives the reader of each child that it cares for, and takes the text if it wants it. */
export type ElementReader = {
  child?(name: string, attributes: Record<string, string>, line: number): ElementReader | undefined;
  text?(text: string): void;
};

/** Far more than anyone picks from. A file of nothing else would take twenty times its size in memory. */
const MAX_WAYPOINTS = 5000;

type Line = Omit<GpxTrack, "waypoints">;

/** Gathers the parts of all tracks, or of all routes, into one line. */
function lineReader(
  pointName: string,
  maxPoints: number,
  refuse: (reason: Message) => void,
): { line: Line; startPart(): ElementReader } {
  const line: Line = { points: [], breaks: [], times: [] };
  const { points, breaks, times } = line;
  let partStarts = false;
  const elevation: ElementReader = {
    text(text) {
      const metres = readElevation(text);
      if (metres !== null) (points[points.length - 1] as TrackPoint).ele = metres;
    },
  };
  const time: ElementReader = {
    text(text) {
      times[times.length - 1] = readTime(text);
    },
  };
  const point: ElementReader = {
    child: (name) => (name === "ele" ? elevation : name === "time" ? time : undefined),
  };
  const part: ElementReader = {
    child(name, attributes, lineNumber) {
      if (name === "trkseg") return startPart();
      if (name !== pointName) return undefined;
      const position: TrackPoint | Message =
        points.length < maxPoints
          ? readPosition(attributes, lineNumber)
          : { key: "gpx.tooManyPoints", values: { limit: maxPoints } };
      if ("key" in position) {
        refuse(position);
        return undefined;
      }
      if (partStarts && points.length > 0) breaks.push(points.length);
      partStarts = false;
      points.push(position);
      times.push(null);
      return point;
    },
  };
  function startPart(): ElementReader {
    partStarts = true;
    return part;
  }
  return { line, startPart };
}

function waypointReader(waypoint: GpxWaypoint): ElementReader {
  return {
    child: (name) => ({
      text(text) {
        if (name === "name") waypoint.name = text.trim();
        if (name === "sym") waypoint.symbol = text.trim();
        const metres = name === "ele" ? readElevation(text) : null;
        if (metres !== null) waypoint.ele = metres;
      },
    }),
  };
}

/** The reader of a `gpx` element, and what it has found once that element is closed. */
export function createCollector(maxPoints: number): { root: ElementReader; finish(): GpxTrack } {
  const waypoints: GpxWaypoint[] = [];
  const track = lineReader("trkpt", maxPoints, (reason) => {
    throw new GpxRefusal(reason);
  });
  // A route's fault matters only if no track follows it.
  let routeFault: Message | undefined;
  const route = lineReader("rtept", maxPoints, (reason) => {
    routeFault ??= reason;
  });
  return {
    root: {
      child(name, attributes, line) {
        if (name === "trk") return track.startPart();
        if (name === "rte") return route.startPart();
        if (name !== "wpt" || waypoints.length === MAX_WAYPOINTS) return undefined;
        const position = readPosition(attributes, line);
        if ("key" in position) return undefined;
        const waypoint = { ...position, name: "", symbol: "" };
        waypoints.push(waypoint);
        return waypointReader(waypoint);
      },
    },
    finish() {
      const hasTrack = track.line.points.length > 0;
      if (!hasTrack && routeFault) throw new GpxRefusal(routeFault);
      const { line } = hasTrack ? track : route;
      if (line.points.length === 0) {
        throw new GpxRefusal({ key: waypoints.length > 0 ? "gpx.onlyWaypoints" : "gpx.noTrack" });
      }
      if (line.points.length < MIN_TRACK_POINTS) {
        throw new GpxRefusal({ key: "gpx.tooFewPoints", values: { limit: MIN_TRACK_POINTS } });
      }
      return { ...line, waypoints };
    },
  };
}
