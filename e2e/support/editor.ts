import { randomUUID } from "node:crypto";
import { button, expect } from "./fixtures";

export const newCanyonPath = (id = randomUUID()) => `/edit/${id}?new=1`;
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });
export const group = (page, name) => page.getByRole("group", { name, exact: true });

/** A GPX file for the file chooser. `times` are in milliseconds. */
export function gpxFile(points, { times = [], waypoints = [] } = {}) {
  const at = ({ lat, lng }) => `lat="${lat}" lon="${lng}"`;
  const time = (index) => (times[index] ? `<time>${new Date(times[index]).toISOString()}</time>` : "");
  const text = `<gpx version="1.1">
    ${waypoints.map((point) => `<wpt ${at(point)}><name>${point.name}</name></wpt>`).join("")}
    <trk><trkseg>
    ${points.map((point, index) => `<trkpt ${at(point)}><ele>${point.ele}</ele>${time(index)}</trkpt>`).join("\n")}
    </trkseg></trk></gpx>`;
  return { name: "outing.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(text) };
}

export async function chooseFile(opener, file) {
  const [chooser] = await Promise.all([opener.page().waitForEvent("filechooser"), opener.click()]);
  await chooser.setFiles(file);
}

export const uploadLeg = (page, leg, file) =>
  chooseFile(button(group(page, `${leg} track`), "GPX file"), file);

const PLACE_LABELS = {
  departureParking: "Departure car park",
  start: "Start",
  end: "End",
  arrivalParking: "Arrival car park",
};

export async function typePlaces(page, places) {
  for (const [place, label] of Object.entries(PLACE_LABELS)) {
    await field(page, label).fill(`${places[place].lat}, ${places[place].lng}`);
  }
}

/** Presses Publish, and gives the canyon as anyone then reads it from the server. */
export async function publish(page, server, label = "Publish") {
  await button(page, label).click();
  await expect(page).toHaveURL(/\/canyon\//);
  return server.call("GET", `/canyons/${new URL(page.url()).pathname.split("/").pop()}`);
}
