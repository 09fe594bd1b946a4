import { readdirSync } from "node:fs";
import { join } from "node:path";
import { canyonBbox, PACKAGE_MARGIN_M } from "@canyon-topo/core";
import { getLinkingURL } from "expo-linking";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { Linking, Modal } from "react-native";
import { queryClient } from "@/api/queryClient";
import { session } from "@/api/session";
import { downloads } from "@/features/library/downloads";
import { beginOuting, endOuting } from "@/features/navigate/outing";
import { keyValue } from "@/platform/keyValue";
import signedIn from "@/storage/frozen/session.1.json";
import { settings } from "@/storage/settings";
import { canyonDocument, canyonSummary } from "@/testing/canyons";
import { answerRequests } from "@/testing/network";
import "@/testing/render";
import { reportDocument, reportList } from "@/testing/reports";

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  createURL: (path) => `canyontopo://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

const APP = join(__dirname, "../../app");
const canyon = canyonDocument();
const { id } = canyon;
const { token, user } = signedIn.data;

/** Every route's file, with its addresses and something that each shows once it has loaded. */
const ROUTES = {
  "(tabs)/index": { "/": canyon.name },
  "(tabs)/map": { "/map": "Filters" },
  "(tabs)/offline": { "/offline": "Nothing downloaded yet" },
  "(tabs)/you": { "/you": "Sign out" },
  "+not-found": { "/nowhere": "There is nothing here" },
  "canyon/[id]": {
    [`/canyon/${id}`]: "Longest rappel",
    [`/canyon/${id}?tab=description`]: /limestone gorge/,
    [`/canyon/${id}?tab=topo`]: /may be out of date/,
    [`/canyon/${id}?tab=map`]: "Descent",
    [`/canyon/${id}?tab=conditions`]: reportDocument().text,
  },
  contributions: { "/contributions": "My Contributions" },
  "edit/[id]": { [`/edit/${id}`]: "Publish changes" },
  "emergency/[id]": { [`/emergency/${id}`]: "Call 112" },
  "emergency/plan/[id]": { [`/emergency/plan/${id}`]: "Share the plan" },
  "legal/privacy": { "/legal/privacy": "What is public" },
  "legal/terms": { "/legal/terms": "What is not allowed" },
  "navigate/[id]": { [`/navigate/${id}`]: "Departure car park" },
  "navigate/index": { "/navigate": /No navigation/ },
  queue: { "/queue": /Moderation/ },
  recent: { "/recent": "Recent conditions" },
  "report/[canyonId]": { [`/report/${id}`]: "What did you find?" },
  "sign-in": { "/sign-in": "Send me a code" },
};

const REPLIES = {
  "/auth/request": { version: 1 },
  "/auth/verify": { version: 1, token, user },
  "/catalogue": { version: 1, epoch: "first", canyons: [canyonSummary()], removed: [], next: null },
  [`/canyons/${id}`]: canyon,
  [`/canyons/${id}/reports`]: reportList(),
  [`/canyons/${id}/package`]: {
    version: canyon.version,
    bbox: canyonBbox(canyon, PACKAGE_MARGIN_M),
    sizeBytes: 0,
    files: [],
    reducedDetail: false,
  },
};

const open = (initialUrl) => renderRouter(APP, { initialUrl });
/** As the system starts the app: iOS gives the link at once, Android a moment later. */
function launch(link) {
  getLinkingURL.mockReturnValue(link);
  Linking.getInitialURL.mockResolvedValue(link);
  open(null);
}
const sheets = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props["aria-label"]);
async function press(name) {
  const target = await screen.findByRole("button", { name });
  await act(async () => void fireEvent.press(target));
}

// React reports here what it cannot draw, such as text outside a <Text>.
const complaints = jest.spyOn(console, "error").mockImplementation(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  answerRequests(({ path }) => REPLIES[path] && { body: REPLIES[path] });
  settings.update({ safetyNoticeRead: true });
  session.update({ token: null, user: null });
});
afterEach(() => {
  jest.runOnlyPendingTimers();
  queryClient.clear();
  const unexpected = complaints.mock.calls.filter(([text]) => !String(text).includes("not wrapped in act"));
  complaints.mockClear();
  expect(unexpected).toEqual([]);
});

test("no route is missing from this test", () => {
  const files = readdirSync(APP, { recursive: true }).filter((file) => /(?<!_layout)\.tsx$/.test(file));
  expect(Object.keys(ROUTES).map((route) => join(`${route}.tsx`))).toEqual(files.sort());
});

test.each(Object.values(ROUTES).flatMap(Object.entries))("%s renders", async (address, shown) => {
  if (address !== "/sign-in") session.update({ token, user: { ...user, role: "moderator" } });
  open(address);
  expect(await screen.findAllByText(shown)).not.toEqual([]);
});

test.each([`https://topo.example.test/canyon/${id}`, `canyontopo://canyon/${id}`])(
  "the link %s opens the canyon, behind the safety notice on a first launch",
  async (link) => {
    settings.update({ safetyNoticeRead: false });
    launch(link);
    await screen.findByText("Longest rappel");
    expect(sheets()).toHaveLength(1);
    await press(/understand/);
    expect(sheets()).toEqual([]);
    await press("Back");
    expect(screen).toHavePathname("/");
  },
);

test("an app that was killed while guiding goes back to it, unless a link opened it", async () => {
  await beginOuting(canyon, "descent");
  launch(`canyontopo://canyon/${id}`);
  await screen.findByText("Longest rappel");
  expect(screen).toHavePathname(`/canyon/${id}`);
  screen.unmount();

  launch(null);
  await press("Lock screen");
  expect(screen).toHavePathname("/navigate");
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(sheets()).toEqual(["Lock screen"]);
  await act(endOuting);
});

test("signing in returns to what asked for it, and the token goes to the keychain alone", async () => {
  REPLIES["/auth/verify"].user = { ...user, id: "5d0c8a1e-1b2f-4c3d-8e4f-5a6b7c8d9e0f" };
  open(`/canyon/${id}`);
  await press("More");
  await press("Flag this canyon");
  fireEvent.changeText(await screen.findByLabelText("E-mail address"), "reader@example.test");
  expect(sheets()).toEqual([]);
  await press("Send me a code");
  fireEvent.changeText(await screen.findByLabelText("Code"), "123456");
  await press("Sign in");

  await waitFor(() => expect(sheets()).toEqual([expect.stringMatching(/^Flag/)]));
  expect(screen).toHavePathname(`/canyon/${id}`);
  expect(SecureStore.getItem("session")).toContain(token);
  expect(keyValue.keys().map(keyValue.get).join()).not.toContain(token);
});

test("a sheet leaves with its screen when a link opens another, and comes back with it", async () => {
  open(`/canyon/${id}`);
  await press("More");
  expect(sheets()).toEqual([canyon.name]);
  await act(async () => router.push("/legal/terms"));
  expect(sheets()).toEqual([]);
  await act(async () => router.back());
  await waitFor(() => expect(sheets()).toEqual([canyon.name]));
});

test("a canyon that was downloaded opens from the library with no network", async () => {
  open(`/canyon/${id}`);
  await press(/^Download/);
  await press("Save without the map");
  await waitFor(() => expect(downloads.read()[id]).toBeDefined());

  screen.unmount();
  queryClient.clear();
  answerRequests(() => undefined);
  open("/offline");
  fireEvent.press(await screen.findByText(canyon.name));
  fireEvent.press(await screen.findByText("Topo"));
  const nativeEvent = { layout: { width: 360, height: 40 } };
  fireEvent(await screen.findByTestId("topo-top"), "layout", { nativeEvent });
  await screen.findByRole("button", { name: /Rappel 28 m/ });
});
