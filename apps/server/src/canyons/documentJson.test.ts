import { join } from "node:path";
import { line, places } from "@canyon-topo/core/testing/canyons";
import { ne } from "drizzle-orm";
import { expect, test } from "vitest";
import { backUp } from "../backup/backup";
import { restore } from "../backup/restore";
import { canyons } from "../db/schema";
import { MODERATOR, serverForFile, serverForTest } from "../testing/server";
import { toDocument } from "./document";
import { prepareDocumentQuery } from "./documentJson";
import { findCanyons } from "./read";

const server = await serverForFile();
const AWKWARD = 'é😀 a|b;c \\ "quoted" }\n\u2028 null';
const nowhere = { status: "draft", start: null, end: null, departureParking: null, arrivalParking: null };
const tiny = { lat: 1e-7, lng: -5e-324, ele: 0.1 + 0.2 };

async function expectSameDocuments({ read }, count) {
  const all = ne(canyons.status, "deleted");
  const built = (await findCanyons(read, all)).map(toDocument).sort((a, b) => (a.id < b.id ? -1 : 1));
  const written = (await prepareDocumentQuery(read, all)()).map(({ json }) => json);
  expect(written.map((json) => JSON.parse(json))).toStrictEqual(built);
  // An export has one document a line.
  expect(written.filter((json) => /[\r\n]/.test(json))).toEqual([]);
  expect(written).toHaveLength(count);
}

test("the JSON that is pieced together is the document of every canyon, also after a restore", async () => {
  const [as, leaver, moderator] = await Promise.all([undefined, undefined, MODERATOR].map(server.signIn));
  const reported = await server.addCanyon(as, {
    name: AWKWARD,
    obstacles: [{ id: AWKWARD, type: "rappel", note: AWKWARD }],
    pois: [{ kind: "exit", name: AWKWARD, position: places.end }],
  });
  await server.addReport(as, reported, { waterLevel: "dangerous" });
  await server.addCanyon(as, { ...nowhere, obstacles: [], pois: [], tracks: [] });
  await server.addCanyon(as, {
    ...nowhere,
    tracks: [
      { segment: "return", points: line(places.end, places.start), breaks: [1, 7] },
      { segment: "approach", points: [tiny, tiny] },
      { segment: "descent", points: [tiny, { lat: -90, lng: 180 }] },
    ],
  });
  const { id: targetId } = await server.addCanyon(as);
  const body = { action: "unpublish", targetType: "canyon", targetId, reason: AWKWARD };
  await server.ok("POST", "/moderation/actions", { as: moderator, body });
  await server.addCanyon(leaver);
  await server.ok("DELETE", "/me", { as: leaver });
  await expectSameDocuments(server.db, 5);

  const restored = await serverForTest();
  const backup = join(server.store.dataDir, "guide.backup");
  await backUp(server.db, backup, () => {});
  await restore(restored.db, backup, () => {});
  await expectSameDocuments(restored.db, 5);
});
