import { photoOf, plainImage } from "./reports";

export const gpxOf = (points) =>
  `<gpx version="1.1"><trk><trkseg>${points.map(({ lat, lng }) => `<trkpt lat="${lat}" lon="${lng}"/>`).join("")}</trkseg></trk></gpx>`;

/** One author's published canyon, with their report and its photo. `fill` puts their ids in a path's {names}. */
export async function setScene(server, author) {
  const canyon = await server.addCanyon(author);
  const report = await server.addReport(author, canyon, {
    photos: [photoOf(await plainImage().jpeg().toBuffer())],
  });
  const params = {
    id: canyon.id,
    reportId: report.id,
    photoId: report.photos[0].id,
    userId: author.user.id,
    segment: "descent",
  };
  const fill = (path, others = {}) =>
    path.replace(/{(\w+)}/g, (_, name) => others[name] ?? params[name] ?? "0");
  return { canyon, report, params, fill };
}

/** Every operation that the server describes, as `{method, path, parameters, requestBody, security}`. */
export async function operationsOf(server) {
  const { paths } = await server.ok("GET", "/openapi.json");
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      ...operation,
    })),
  );
}
