import { files } from "@/platform/files";
import { canyonSummary } from "@/testing/canyons";
import { answerRequests } from "@/testing/network";
import { createCatalogue, isWithdrawn } from "./catalogue";

const row = (id, name) => canyonSummary({ id, name });
const page = (changes) => ({
  body: { epoch: "one", version: 1, canyons: [], removed: [], next: null, ...changes },
});
const names = (catalogue) =>
  catalogue.use
    .getState()
    .canyons.index.search({})
    .map(({ name }) => name);

async function synced(answer, catalogue = createCatalogue()) {
  const requests = answerRequests(answer);
  await catalogue.sync();
  return { ...catalogue, requests };
}
const withTwoCanyons = () =>
  synced(() => page({ version: 5, canyons: [row("a1", "Aiglun"), row("b1", "Bléone")] }));
const offline = () => undefined;

beforeEach(async () => {
  for (const folder of ["catalogue", "catalogue-mark"])
    for (const path of await files.list(folder)) await files.remove(path);
});

test("rows show before the last page, and survive a restart with no network", async () => {
  const catalogue = createCatalogue();
  let shownMeanwhile = [];
  await synced(({ query }) => {
    if (!query.cursor) return page({ canyons: [row("a1", "Aiglun")], next: "more" });
    shownMeanwhile = names(catalogue);
    return page({ version: 2, canyons: [row("b1", "Bléone")] });
  }, catalogue);
  expect(shownMeanwhile).toEqual(["Aiglun"]);

  const restarted = await synced(offline);
  expect(names(restarted)).toEqual(["Aiglun", "Bléone"]);
  expect(restarted.use.getState()).toMatchObject({ mark: { version: 2 }, error: expect.any(Error) });
});

test("only changes are fetched, and a canyon that left is withdrawn", async () => {
  await withTwoCanyons();
  const next = await synced(() => page({ version: 6, canyons: [row("c1", "Cramassouri")], removed: ["a1"] }));
  expect(next.requests.map(({ query }) => query.since)).toEqual(["5"]);
  expect(names(await synced(offline))).toEqual(["Bléone", "Cramassouri"]);
  expect(isWithdrawn(next.use.getState(), "a1", 0)).toBe(true);
  // Published after the catalogue was read.
  expect(isWithdrawn(next.use.getState(), "d1", Date.now())).toBe(false);
});

test.each([
  ["another server", { epoch: "two", version: 9 }],
  ["a server restored to an earlier state", { version: 3 }],
])("%s is read again from nothing", async (_, server) => {
  await withTwoCanyons();
  await synced(({ query }) => page({ ...server, canyons: query.since ? [] : [row("c1", "Cramassouri")] }));
  expect(names(await synced(offline))).toEqual(["Cramassouri"]);
});

test("a sync that is cut short is taken up from the same version", async () => {
  const catalogue = await withTwoCanyons();
  await synced(
    ({ query }) => (query.cursor ? undefined : page({ version: 9, removed: ["a1"], next: "more" })),
    catalogue,
  );
  const { requests } = await synced(() => page({ version: 9, removed: ["a1"] }), catalogue);
  expect(requests[0].query.since).toBe("5");
  expect(names(await synced(offline))).toEqual(["Bléone"]);
});

test("a damaged file makes the whole catalogue come again", async () => {
  await withTwoCanyons();
  await files.write("catalogue/a.json", '{"format":1,"da');
  const { requests } = await withTwoCanyons();
  expect(requests[0].query.since).toBeUndefined();
  expect(names(await synced(offline))).toEqual(["Aiglun", "Bléone"]);
});
