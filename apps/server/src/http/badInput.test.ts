import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { readSite } from "../db/revision";
import { reportBody } from "../testing/reports";
import { operationsOf, setScene } from "../testing/scene";
import { MODERATOR, serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn(MODERATOR);
vi.spyOn(console, "log").mockImplementation(() => {});
const headers = { "content-type": "application/json" };
const postCanyon = (body, type = headers) =>
  server.call("POST", `/canyons/${randomUUID()}`, { as, headers: type, body });

test.each([
  ["cut-off JSON", '{"name": "A', 400, /^body: Must be JSON/],
  ["Latin-1", Buffer.from('{"name": "Été"}', "latin1"), 400, /^body: Must be JSON in UTF-8/],
  ["nothing", "", 400, /^body: Required/],
  ["deep nesting", `{"name": ${"[".repeat(200_000)}${"]".repeat(200_000)}}`, 400, /^name: Must be text/],
  ["a huge number", '{"name": "A", "dropM": 1e999}', 400, /^dropM: /],
  ["half a surrogate pair", '{"name": "\\ud83d"}', 400, /^name: Contains a character/],
  [
    "a list far past its limit, whose items go unread,",
    `{"name": "A", "tracks": [{"segment": "descent", "points": [${"{},".repeat(500_000)}{}]}]}`,
    400,
    /^tracks\[0].points: Must hold at most 20,000$/,
  ],
  ["too many bytes", `{"name": "${"a".repeat(8 * 2 ** 20)}"}`, 413, /larger than 8 MB/],
])("%s is refused with the cause", async (_, body, status, cause) => {
  const reply = await postCanyon(body);
  expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(cause) } });
  expect(reply.bytes.length).toBeLessThan(5000);
});

test("a form is told to be JSON, and a byte order mark or __proto__ does no harm", async () => {
  expect(
    (await postCanyon("name=A", { "content-type": "application/x-www-form-urlencoded" })).body.message,
  ).toMatch(/application\/json/);
  expect((await postCanyon('\ufeff{"name": "A", "__proto__": {"status": "published"}}')).body).toMatchObject({
    name: "A",
    status: "draft",
  });
});

const cursorOf = (place) => Buffer.from(JSON.stringify(place)).toString("base64url");
const AWKWARD = [
  ...[null, true, 0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}, [null], { lat: 90, lng: -180 }],
  ...["", " ", "\0", "\ud800", "'; --", "\\", '{"a"}', "{{x}} $t(y)", "😀", "x".repeat(3000), "constructor"],
  ...["0000-00-00", "9999-12-31", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "1,2,3,4", "90,180"],
  ...[
    "00000000-0000-0000-0000-000000000000",
    cursorOf(2 ** 53 - 1),
    cursorOf(["1900-01-01", "1000-01-01T00:00:00+23:59", randomUUID()]),
  ],
];

/** The paths to the values inside a body, in the first item of each list. */
function pathsIn(value, path = []) {
  const entries =
    value && typeof value === "object"
      ? Object.entries(Array.isArray(value) ? value.slice(0, 1) : value)
      : [];
  return [path, ...entries.flatMap(([key, inner]) => pathsIn(inner, [...path, key]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: replaced(value[key], rest, replacement),
  });
}

test.each((await operationsOf(server)).map((operation) => [operation.method, operation.path, operation]))(
  "no awkward value breaks %s %s, and a refusal stores nothing",
  async (method, path, { parameters = [], requestBody }) => {
    const author = method === "DELETE" || path === "/flags" ? await server.signIn() : as;
    const caller = path === "/flags" ? as : author;
    const { canyon, report, fill } = await setScene(server, author);
    const known = {
      ...canyon,
      ...reportBody(),
      ...report,
      photos: [],
      email: as.email,
      code: "000000",
      nickname: "Nick",
      canyons: canyon.id,
    };
    Object.assign(known, {
      id: undefined,
      segment: "descent",
      targetType: "report",
      targetId: report.id,
      action: "restore",
      reason: "Why",
      version: 1,
    });
    const fields = Object.keys(requestBody?.content["application/json"]?.schema.properties ?? {});
    const named = (place) => parameters.filter((parameter) => parameter.in === place).map(({ name }) => name);
    const pick = (names, from) => Object.fromEntries(names.map((name) => [name, from[name]]));
    const required = parameters.filter((parameter) => parameter.required).map(({ name }) => name);
    const sound = {
      params: pick(named("path"), {}),
      query: pick(named("query"), pick(required, known)),
      body: requestBody && pick(fields, known),
    };
    const places = pathsIn(sound).filter((place) => place.length > 1 || (place[0] === "body" && requestBody));
    if (places.length === 0)
      return expect((await server.call(method, path, { as: author })).status).toBe(200);

    const inUrl = (values) =>
      Object.entries(values).flatMap(([name, value]) =>
        value === undefined ? [] : [[name, encodeURIComponent(String(value).toWellFormed())]],
      );
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...places), fc.constantFrom(...AWKWARD), async (place, value) => {
        const { params, query, body } = replaced(sound, place, value);
        const fresh = method === "POST" && path === "/canyons/{id}" && { id: randomUUID() };
        const url = `${fill(path, { ...fresh, ...Object.fromEntries(inUrl(params)) })}?${inUrl(query)
          .map((pair) => pair.join("="))
          .join("&")}`;
        const before = await readSite(server.db.read);
        const reply = await server.call(method, url, { as: caller, headers, body: JSON.stringify(body) });
        expect(reply.status, server.logs.at(-1)).toBeLessThan(500);
        if (method === "PUT" && reply.body.version && sound.body?.version)
          sound.body.version = reply.body.version;
        if (reply.status < 400) return;
        expect(reply.body).toMatchObject({ code: expect.any(String), message: expect.stringContaining(" ") });
        expect(await readSite(server.db.read)).toEqual(before);
      }),
      {
        seed: 8,
        numRuns: Math.min(150, places.length * 10),
        endOnFailure: true,
      },
    );
  },
);
