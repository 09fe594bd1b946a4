import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { session } from "@/api/session";
import { settings } from "@/storage/settings";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { renderOnPhone } from "@/testing/render";
import { drafts } from "./draft/drafts";
import { EditorScreen } from "./EditorScreen";

const canyon = canyonDocument();
const mockRouter = { replace: jest.fn() };
jest.mock("expo-router", () => ({
  useLocalSearchParams: () => ({ id: require("@/testing/canyons").canyonDocument().id }),
  get router() {
    return mockRouter;
  },
}));

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }, { timeout: 30_000 }));

function open(userId) {
  session.update({ token: "token", user: { id: userId, role: "canyoner" } });
  const requests = answerRequests(({ method }) =>
    method === "GET" ? { body: canyon } : refusal(410, "gone", "Deleted"),
  );
  renderOnPhone(<EditorScreen />);
  return requests;
}

test("a stranger is not given the form", async () => {
  open("stranger");
  await screen.findByText("Only its author or a moderator can edit this canyon", {}, { timeout: 30_000 });
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("editing in feet changes only what is typed, and the work outlives the canyon's deletion", async () => {
  settings.update({ units: "imperial" });
  const requests = open(canyon.authorId);
  await press("Obstacles", "tab");
  await press(/^1 · Rappel/);
  fireEvent.changeText(screen.getByLabelText("Height (ft)"), "100");
  await press("Done");

  const file = new File(Paths.cache, "return.gpx");
  file.create();
  file.write(
    '<gpx><trk><trkseg><trkpt lat="44.103" lon="7.112"/><trkpt lat="44.1" lon="7.1"/></trkseg></trk></gpx>',
  );
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: "return.gpx", uri: file.uri }] });
  await press("Tracks", "tab");
  await act(async () =>
    fireEvent.press(within(screen.getByLabelText("Return track")).getByRole("button", { name: "GPX file" })),
  );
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

  await act(() => new Promise((resolve) => mockRouter.replace.mockImplementation(resolve)));
  const [draft, ...others] = Object.values(drafts.read());
  expect([draft.base, draft.content.obstacles[0].heightM, others]).toEqual([null, 30.48, []]);
  expect(mockRouter.replace).toHaveBeenCalledWith(`/edit/${draft.canyonId}?new=1`);
});
