import type { LatLng } from "../geo/position";
import { positionOnEarth, readDegrees } from "./degrees";
import { refuse, type Typed } from "./typed";

/** Finds a position in one part of a decoded, lower-case link. */
type Finder = (link: string) => LatLng | null;

const DECIMAL = "(-?\\d{1,3}(?:\\.\\d+)?)(?![\\d.])";

/** `#` in the pattern stands for a decimal number. The last match counts: earlier ones are earlier searches. */
function pair(pattern: string, order: "latFirst" | "lngFirst" = "latFirst"): Finder {
  const expression = new RegExp(pattern.replaceAll("#", DECIMAL), "g");
  return (link) => {
    const [, first, second] = [...link.matchAll(expression)].pop() ?? [];
    if (!first || !second) return null;
    const [lat, lng] = order === "latFirst" ? [first, second] : [second, first];
    return { lat: Number(lat), lng: Number(lng) };
  };
}

function parameters(latName: string, lngName: string): Finder {
  const expressions = [latName, lngName].map((name) => new RegExp(`[?&#]${name}=${DECIMAL}`));
  return (link) => {
    const [lat, lng] = expressions.map((expression) => expression.exec(link)?.[1]);
    return lat && lng ? { lat: Number(lat), lng: Number(lng) } : null;
  };
}

/** What was typed in the site's search box, in any spelling. */
const searched: Finder = (link) => {
  const text = /(?:[?&](?:q|query|destination|daddr)=(?:loc:)?|\/(?:place|search)\/(?!\?))([^&/?#(@]+)/.exec(
    link,
  );
  const position = readDegrees(text?.[1]?.replaceAll("+", " ").trim() ?? "");
  return position.ok ? position.value : null;
};

/** Each site's finders, the pin before the middle of the view. */
const SITES: [host: RegExp, finders: Finder[]][] = [
  [/^geo:/, [searched, pair("^geo:#, ?#")]],
  [
    /(^|\.)google(\.[a-z]{2,3}){1,2}$/,
    [pair("!3d#!4d#"), searched, pair("/@#,#"), pair("[?&](?:ll|center)=#,#")],
  ],
  [
    /(^|\.)(openstreetmap|osm)\.org$/,
    [parameters("mlat", "mlon"), searched, parameters("lat", "lon"), pair("map=[\\d.]+/#/#")],
  ],
  [/^maps\.apple\.com$/, [pair("[?&]coordinate=#,#"), searched, pair("[?&](?:ll|center)=#,#")]],
  [/(^|\.)bing\.com$/, [pair("[?&]sp=point\\.#_#"), searched, pair("[?&]cp=#~#")]],
  [/(^|\.)(geoportail|cartes)\.gouv\.fr$/, [pair("[?&]c=#,#", "lngFirst")]],
  [
    /(^|\.)mapy\.(cz|com)$/,
    [pair("[?&]id=#,#", "lngFirst"), searched, pair("[?&]center=#,#", "lngFirst"), parameters("y", "x")],
  ],
];

const SHORT_LINK = /(goo\.gl|g\.co|binged\.it|maps\.apple|share\.google)\/|\.org\/go\/|mapy\.\w+\/s\/\w/;
/** A route has two ends, and its view is centred on neither. Another datum would be read off by hundreds of metres. */
const NO_SINGLE_POSITION = /\/dir\/[^?]|[?&](route|rtp|rc)=|;crs=(?!wgs84)/;

/** The link in a text such as a phone's share sheet gives, with the place's name before it. */
export function findLink(typed: string): string | undefined {
  return /(?:^|[ <("])((?:geo:|https?:\/\/|(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,6}[/?]).*)/.exec(typed)?.[1];
}

function decode(link: string): string {
  try {
    return decodeURIComponent(link).toLowerCase();
  } catch {
    // Cut off in the middle of an escape, and so perhaps in the middle of the position.
    return "";
  }
}

export function readMapLink(encoded: string): Typed<LatLng> {
  const link = decode(encoded).replaceAll("&amp;", "&");
  if (SHORT_LINK.test(link)) return refuse("entry.shortLink");
  const host = link.replace(/^https?:\/\//, "").split(/[/?#]/, 1)[0] ?? "";
  const finders = SITES.find(([hosts]) => hosts.test(host))?.[1] ?? [];
  const position = finders.map((find) => find(link)).find((found) => found !== null);
  // "geo:0,0?q=" starts a search by name.
  if (!position || (position.lat === 0 && position.lng === 0) || NO_SINGLE_POSITION.test(link)) {
    return refuse("entry.linkWithoutPosition");
  }
  return positionOnEarth(position);
}
