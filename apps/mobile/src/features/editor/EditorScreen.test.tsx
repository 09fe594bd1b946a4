import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { router, useLocalSearchParams } from "expo-router";
import { session } from "@/api/session";
import { locate } from "@/features/map/locate";
import { settings } from "@/storage/settings";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { renderOnPhone } from "@/testing/render";
import { discardDraft, drafts } from "./draft/drafts";
import { EditorScreen } from "./EditorScreen";

jest.mock("expo-router", () => ({
  router: { replace: jest.fn() },
  useLocalSearchParams: jest.fn(),
  useFocusEffect: jest.fn(),
}));
jest.mock("@/features/map/locate");

const canyon = canyonDocument();
async function press(text) {
  const target = await screen.findByText(text, {}, { timeout: 30_000 });
  await act(async () => fireEvent.press(target));
}

function open(userId, body = canyon) {
  session.update({ token: "token", user: { id: userId, role: "canyoner" } });
  const requests = answerRequests(({ method }) =>
    method === "GET" ? { body } : refusal(410, "gone", "Deleted"),
  );
  useLocalSearchParams.mockReturnValue({ id: body.id });
  renderOnPhone(<EditorScreen />);
  return requests;
}

test("a stranger is not given the form", async () => {
  open("stranger");
  await screen.findByText("Only its author or a moderator can edit this canyon", {}, { timeout: 30_000 });
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a French notebook is recognised, and what it leaves unread is not offered as an obstacle", async () => {
  open(canyon.authorId);
  await press("Obstacles");
  fireEvent.changeText(screen.getByLabelText("Notebook"), "C12 RG\nC8, beau saut de 8 m");
  await press("Switch");
  await press("Add 2 obstacles");
  expect(screen.getByLabelText("Notebook")).toHaveDisplayValue("?? beau saut de 8 m");
  await press("Clear");
  expect(screen.getByLabelText("Notebook")).toHaveDisplayValue("");
  await act(() => discardDraft({ canyonId: canyon.id, ownerId: canyon.authorId }));
});

test("one tap takes a doubted jump in its place, and the choice is stored with the notebook", async () => {
  open(canyon.authorId);
  await press("Obstacles");
  const notebook = "R1 20m\nJ 5m aim for the foam\nJ 8m sunken log\nR2 9m";
  fireEvent.changeText(screen.getByLabelText("Notebook"), notebook);
  await screen.findByText(/^Their remarks may warn against/, {}, { timeout: 30_000 });
  expect(screen.queryByText(/^Not understood/)).toBeNull();
  await press("J 5m aim for the foam");
  await screen.findByRole("checkbox", { name: /aim for the foam/, checked: true }, { timeout: 30_000 });
  const stored = () => Object.values(drafts.read())[0];
  expect(stored().notebook).toBe(notebook.replace("foam", "foam [ok]"));
  await press("Add 3 obstacles");
  expect(stored().content.obstacles.slice(-3)).toMatchObject([
    { heightM: 20 },
    { type: "jump", heightM: 5, note: "aim for the foam" },
    { heightM: 9 },
  ]);
  expect(screen.getByLabelText("Notebook")).toHaveDisplayValue("J 8m sunken log");
  await press("Clear");
  expect(stored().notebook).toBe("");
  await act(() => discardDraft({ canyonId: canyon.id, ownerId: canyon.authorId }));
});

test("a slow fix fills its field, unless a position was typed meanwhile", async () => {
  open(canyon.authorId);
  await press("Places");
  const field = () => screen.getByDisplayValue(/^45/);
  async function locateStart(meanwhile) {
    let arrive = null;
    locate.mockReturnValueOnce(
      new Promise((resolve) => {
        arrive = resolve;
      }),
    );
    await act(async () => void fireEvent.press(screen.getAllByText("My position")[1]));
    await act(async () => meanwhile());
    await act(async () => arrive({ lat: 45, lng: 6, accuracyM: 9 }));
  }
  const start = () => Object.values(drafts.read())[0].content.start;
  await locateStart(() => {});
  expect(start()).toEqual({ lat: 45, lng: 6 });
  await locateStart(() => fireEvent.changeText(field(), "45.5, 6.5"));
  expect(start()).toEqual({ lat: 45.5, lng: 6.5 });
  await act(() => discardDraft({ canyonId: canyon.id, ownerId: canyon.authorId }));
});

test("editing in feet changes only what is typed, and the work outlives the canyon's deletion", async () => {
  settings.update({ units: "imperial" });
  const requests = open(canyon.authorId);
  await press("Obstacles");
  await press(/^1 · Rappel/);
  fireEvent.changeText(screen.getByLabelText("Height (ft)"), "100");
  await press("Done");

  const file = new File(Paths.cache, "return.gpx");
  file.create();
  file.write(
    '<gpx><trk><trkseg><trkpt lat="44.103" lon="7.112"/><trkpt lat="44.1" lon="7.1"/></trkseg></trk></gpx>',
  );
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: "return.gpx", uri: file.uri }] });
  await press("Tracks");
  await act(async () => fireEvent.press(within(screen.getByLabelText("Return track")).getByText("GPX file")));
  await press("Done");

  await press("Publish changes");
  await press("Continue as a new canyon");
  const { body } = requests.find(({ method }) => method === "PUT");
  const [, ...untouched] = canyon.obstacles.map(({ heightM }) => heightM);
  expect(body.obstacles.map(({ heightM }) => heightM)).toEqual([30.48, ...untouched]);
  expect(body.tracks.at(-1)).toMatchObject({
    segment: "return",
    points: [canyon.end, canyon.arrivalParking],
  });

  await waitFor(() => expect(router.replace).toHaveBeenCalled(), { timeout: 30_000 });
  const [draft, ...others] = Object.values(drafts.read());
  expect([draft.base, draft.content.obstacles[0].heightM, others]).toEqual([null, 30.48, []]);
  expect(router.replace).toHaveBeenCalledWith(`/edit/${draft.canyonId}?new=1`);
});

test("with a rappel of unknown height, the editor too says at least", async () => {
  settings.update({ units: "metric" });
  const obstacles = [...canyon.obstacles, { ...canyon.obstacles[0], id: "unmeasured", heightM: null }];
  open(canyon.authorId, { ...canyon, id: crypto.randomUUID(), obstacles });
  expect(await screen.findByText(/needs at least 60.m in total/, {}, { timeout: 30_000 })).toBeTruthy();
});

test("a canyon that a moderator unpublished is saved for review, and not offered a Publish that would be refused", async () => {
  const requests = open(canyon.authorId, {
    ...canyon,
    version: 99,
    status: "unpublished",
    moderationReason: "Copied",
  });
  await press("Save for review");
  await waitFor(() =>
    expect(requests.at(-1)).toMatchObject({ method: "PUT", body: { status: "unpublished" } }),
  );
  expect(screen.queryByText("Publish")).toBeNull();
});
