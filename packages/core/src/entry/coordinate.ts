import type { LatLng } from "../geo/position";
import { readDegrees } from "./degrees";
import { findLink, readMapLink } from "./mapLink";
import { plainTyping, refuse, type Typed } from "./typed";

const MAX_LINK_LENGTH = 8000;

/** A position in degrees, however it is spelt, or a link from a map site. */
export function readCoordinate(text: string): Typed<LatLng> {
  if (text.length > MAX_LINK_LENGTH) return refuse("entry.position");
  const typed = plainTyping(text);
  const link = findLink(typed);
  return link ? readMapLink(link) : readDegrees(typed);
}

export function parseCoordinate(text: string): LatLng | null {
  const position = readCoordinate(text);
  return position.ok ? position.value : null;
}
