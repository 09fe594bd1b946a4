import { waitFor } from "@testing-library/react-native";
import { downloadCanyon } from "@/features/library/downloadCanyon";
import { deleteDownload, downloads, tidyLibrary } from "@/features/library/downloads";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { reportList } from "@/testing/reports";
import { savedRain } from "./storedRain";

const canyon = canyonDocument();
const rain = {
  fetchedAt: "2027-01-06T02:10:00.000Z",
  from: "2027-01-05T23:00:00.000Z",
  mm: [1, null],
  thunder: [],
};
const arrives = { body: { version: 1, rain } };

/** The server has no map, so `agrees` decides whether the download goes through. */
function download(weather, agrees = true) {
  answerRequests(({ path }) => {
    if (path.endsWith("/rain")) return weather;
    if (path.endsWith("/reports")) return { body: reportList() };
    return path.endsWith("/package") ? refusal(503, "unavailable") : { body: canyon };
  });
  const hooks = {
    signal: new AbortController().signal,
    onProgress() {},
    confirmWithoutMap: async () => agrees,
  };
  return downloadCanyon(canyon.id, hooks);
}
const isSaved = () =>
  waitFor(async () => expect(await savedRain.read(canyon.id)).toEqual(rain), { timeout: 4000 });

afterEach(() => deleteDownload(canyon.id));

test("rain is saved with a download, outlives an update without weather, and is deleted with it", async () => {
  await download(arrives);
  await isSaved();
  expect(await download(refusal(503, "unavailable"))).toBe(true);
  await tidyLibrary();
  await isSaved();
  await deleteDownload(canyon.id);
  expect(await savedRain.ids()).toEqual([]);
});

test("a download that fails leaves no rain", async () => {
  const write = jest.spyOn(savedRain, "write");
  expect(await download(arrives, false)).toBe(false);
  await tidyLibrary();
  expect(write).not.toHaveBeenCalled();
});

test("a download does not wait for a stalled source, and takes the rain when it comes", async () => {
  let release = null;
  expect(
    await download(
      new Promise((resolve) => {
        release = resolve;
      }),
    ),
  ).toBe(true);
  expect(downloads.read()[canyon.id]).toBeDefined();
  expect(await savedRain.ids()).toEqual([]);
  release(arrives);
  await isSaved();
});
