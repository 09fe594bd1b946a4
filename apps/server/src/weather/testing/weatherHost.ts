import { once } from "node:events";
import { createServer } from "node:http";

const HOUR_S = 3600;
const DAY_S = 86_400;
const UNITS = { precipitation: "mm", weather_code: "wmo code" };

/**
 * A stand-in for Open-Meteo's /v1/forecast, written from its documentation. `weatherAt(hours)` gives
 * `{precipitation, weather_code}` for the hour that ends that many hours after the present one began.
 * Set `fault` to a function of the response to answer in its place.
 */
export async function startWeatherHost(weatherAt = () => ({})) {
  const host = { calls: [], fault: null };
  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, "http://host").searchParams);
    host.calls.push(query);
    if (host.fault) return host.fault(response);

    const variables = query.hourly.split(",");
    const unknown = variables.find((name) => !UNITS[name]);
    if (unknown) return refuse(400, `Cannot initialize from invalid String value ${unknown}`)(response);
    if (!(Math.abs(query.latitude) <= 90 && Math.abs(query.longitude) <= 180)) {
      return refuse(400, "Latitude must be in range of -90 to 90°.")(response);
    }
    const now = Date.now() / 1000;
    const [past, forecast] = [Number(query.past_days ?? 0), Number(query.forecast_days ?? 7)];
    const midnight = (Math.floor(now / DAY_S) - past) * DAY_S;
    const times = Array.from({ length: (past + forecast) * 24 }, (_, hour) => midnight + hour * HOUR_S);
    const rows = times.map((time) => ({
      precipitation: 0,
      weather_code: 0,
      ...weatherAt(time / HOUR_S - Math.floor(now / HOUR_S)),
    }));
    const isUnix = query.timeformat === "unixtime";
    answer(200, {
      latitude: Number(query.latitude),
      longitude: Number(query.longitude),
      utc_offset_seconds: 0,
      timezone: "GMT",
      hourly_units: { time: isUnix ? "unixtime" : "iso8601", ...UNITS },
      hourly: {
        time: isUnix ? times : times.map((time) => new Date(time * 1000).toISOString().slice(0, 16)),
        ...Object.fromEntries(variables.map((name) => [name, rows.map((row) => row[name])])),
      },
    })(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return Object.assign(host, {
    url: `http://127.0.0.1:${server.address().port}/v1/forecast`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}

export const answer = (status, body) => (response) =>
  response.writeHead(status, { "content-type": "application/json; charset=utf-8" }).end(JSON.stringify(body));
export const refuse = (status, reason) => answer(status, { error: true, reason });
