import { at, routeAlong } from "@canyon-topo/core/testing/walker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Location from "expo-location";
import { AppState, Linking, Platform, Share } from "react-native";
import { queryClient } from "@/api/queryClient";
import { today } from "@/i18n/dates";
import { canyonDocument } from "@/testing/canyons";
import { simulateGps } from "@/testing/gps";
import { answerRequests, refusal } from "@/testing/network";
import { renderOnPhone } from "@/testing/render";
import { reportDocument, reportList } from "@/testing/reports";
import { EmergencyScreen, NavigationScreen, StartScreen, TripPlanScreen } from "./bundle";
import { beginOuting, changeOuting, endOuting, markObstacle, navigation, pauseOuting } from "./outing";
import { ShuttleItem } from "./ShuttleItem";

const canyon = canyonDocument();
jest.mock("expo-router", () => ({
  router: { navigate: jest.fn() },
  useFocusEffect: (effect) => require("react").useEffect(effect, [effect]),
  useIsFocused: () => true,
  useLocalSearchParams: () => require("@/testing/canyons").canyonDocument(),
}));

const press = async (name) => {
  const target = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(target));
};
const opened = () => decodeURIComponent(Linking.openURL.mock.calls.at(-1)[0]);

beforeEach(async () => {
  await endOuting();
  jest.clearAllMocks();
  AppState.currentState = "active";
  answerRequests(({ path }) =>
    path === "/route" ? refusal(503, "NoRoadData", "No roads") : { body: canyon },
  );
});

test("with location denied, the settings and the phone's own maps are a tap away", async () => {
  simulateGps("denied");
  renderOnPhone(<StartScreen />);
  await screen.findByText("Enable location to navigate");
  await press("Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  await press("Open in external maps · Arrival car park");
  expect(opened()).toBe(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?daddr=44.100000,7.100000&dirflg=d"
      : "geo:44.100000,7.100000?q=44.100000,7.100000",
  );
});

test("a drive with no route gives the bearing, and guides with the screen locked until it is left", async () => {
  const gps = simulateGps();
  await beginOuting(canyon, "departureParking");
  renderOnPhone(<NavigationScreen />);
  await waitFor(() => expect(gps.watches.size).toBe(1));
  await act(async () => gps.move(at(0, 3000)));
  await screen.findByText("No roads");
  expect(screen.getByText("3 km to the south")).toBeTruthy();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    "navigation",
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: canyon.name, notificationBody: "Departure car park" },
    }),
  );

  screen.unmount();
  await waitFor(() => expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled());
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(navigation.get().outing.running).toBe(false);
});

test("where the road ends short of the car park, the drive says by how much and then points at it", async () => {
  const gps = simulateGps();
  answerRequests(() => ({
    body: routeAlong(
      [
        [0, 2000],
        [0, 400],
      ],
      { gapM: 400 },
    ),
  }));
  await beginOuting(canyon, "departureParking");
  renderOnPhone(<NavigationScreen />);
  await waitFor(() => expect(gps.watches.size).toBe(1));
  await act(async () => gps.move(at(0, 2000)));
  await screen.findByText("The road ends 400 m short of the car park.");
  await act(async () => gps.move({ ...at(0, 400), time: Date.now() + 100_000 }));
  await screen.findByText(/^40[01] m to the south$/);
  expect(screen.queryByText("You have arrived")).toBeNull();
});

test("a refused locked-screen task is told, and a window destroyed out of sight pauses nothing", async () => {
  simulateGps();
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error("Location services are disabled"));
  await beginOuting(canyon, "return");
  renderOnPhone(<NavigationScreen />);
  await screen.findByText("Guidance and warnings stop while the screen is off.");
  AppState.currentState = "background";
  screen.unmount();
  expect(navigation.get().outing.running).toBe(true);
});

test("with no signal and no fix, Emergency calls, and writes the last position and the marked obstacle", async () => {
  simulateGps();
  answerRequests(() => undefined);
  await beginOuting(canyon, "descent");
  markObstacle(1);
  changeOuting({ lastFix: { lat: 44.108, lng: 7.107, accuracyM: 12, time: Date.now() - 20 * 60_000 } });
  renderOnPhone(<EmergencyScreen />);
  await screen.findByText("No. 2 of 2, Rappel 28 m");
  expect(screen.getByText("Last known position")).toBeTruthy();
  expect(screen.getByText("±12 m · 20 min ago")).toBeTruthy();

  await press("Call 112");
  expect(opened()).toBe("tel:112");
  await press("Text message");
  expect(opened().startsWith(Platform.OS === "ios" ? "sms:&body=" : "sms:?body=")).toBe(true);
  for (const part of [
    "44.10800, 7.10700 (44°06.480'N 7°06.420'E) ±12 m",
    canyon.name,
    "Rappel 28 m",
    "Escape below, right bank",
  ])
    expect(opened()).toContain(part);
});

test("what was marked on an earlier visit is not told to the rescuers", async () => {
  simulateGps("denied");
  await beginOuting(canyon, "descent");
  markObstacle(1);
  changeOuting({ touchedAt: Date.now() - 7 * 24 * 3_600_000 });
  renderOnPhone(<EmergencyScreen />);
  await screen.findByText("No obstacle is marked in the descent view.");
  await press("Text message");
  expect(opened()).toContain("No GPS position.");
  expect(opened()).toContain("Start: 44.11000, 7.10500");
});

test("the trip plan names the canyon, its car park, the party and when to call rescue", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const now = jest.spyOn(Date, "now").mockReturnValue(new Date(2030, 6, 6, 8, 45).getTime());
  renderOnPhone(<TripPlanScreen />);
  await press("Party size: more");
  await press("Call rescue if no news by: more");
  await press("Share the plan");
  now.mockRestore();
  // Out at 9:00, 4:15 in the guide, 2 h to spare rounded up, and half an hour more.
  for (const part of [canyon.name, "16:00 (UTC", "Party size: 3", "Departure car park: 44.10000, 7.10000"])
    expect(share.mock.calls[0][0].message).toContain(part);
});

test("the escape at the foot of the last drop stays in view until the party goes down the next", async () => {
  simulateGps("denied");
  const [first, second] = canyon.obstacles;
  const exitBelow = { ...first, escapeRoute: true, escapeAt: "below", escapeBank: "left" };
  const forbidden = {
    ...second,
    escapeRoute: false,
    fromBelay: false,
    distanceFromPrevM: 250,
    hazards: ["do_not_descend"],
  };
  await beginOuting({ ...canyon, obstacles: [exitBelow, forbidden] }, "descent");
  markObstacle(1);
  for (const Screen of [NavigationScreen, EmergencyScreen]) {
    renderOnPhone(<Screen />);
    await screen.findByText("250 m behind you, at no. 1. Decide before you go down");
    expect(screen.getByText("No escape recorded ahead")).toBeTruthy();
    if (Screen === NavigationScreen) screen.unmount();
  }
  await press("Text message");
  expect(opened()).toContain("Escape below, left bank");
});

test("a warning shows before setting out, and an obstacle's report and escape before going down it", async () => {
  simulateGps("denied");
  const [first, second] = canyon.obstacles;
  const report = reportDocument({
    visitDate: today(),
    warning: true,
    obstacleId: second.id,
    text: "The chain has gone.",
  });
  answerRequests(({ path }) => ({
    body: path.endsWith("/reports") ? reportList({ reports: [report] }) : canyon,
  }));
  renderOnPhone(<StartScreen />);
  await screen.findByText(/The chain has gone/);
  screen.unmount();

  await beginOuting(
    { ...canyon, obstacles: [{ ...first, escapeRoute: true, escapeAt: "above" }, second] },
    "descent",
  );
  renderOnPhone(<NavigationScreen />);
  await screen.findByText("The chain has gone.");
  expect(
    screen.getAllByText(/^(Here, at|Then no|The chain)/).map(({ children }) => children[0].slice(0, 8)),
  ).toEqual(["Here, at", "Then no.", "The chai"]);
});

test("obstacles leafed through at home are not where the next day's descent begins", async () => {
  simulateGps();
  await beginOuting(canyon, "descent");
  changeOuting({ mark: { index: 1, time: Date.now() - 10 * 3_600_000 } });
  await pauseOuting();
  await beginOuting({ ...canyon, version: 7 }, "departureParking");
  expect(navigation.get().outing).toMatchObject({ mark: null, guideId: `${canyon.id}-7` });

  // A look at another leg from inside the canyon loses nothing, but the approach leads to the first obstacle.
  markObstacle(1);
  await beginOuting(canyon, "approach");
  expect(navigation.get().outing.mark.index).toBe(1);
  renderOnPhone(<NavigationScreen />);
  await press("Start the descent");
  await screen.findByText("Obstacle 1 of 2");
});

test.each([
  ["old", { time: Date.now() - 3_600_000 }],
  ["vague", { accuracy: 2000 }],
])("a position that is %s is no arrival, and its bearing is not to be relied on", async (_, reading) => {
  const gps = simulateGps();
  await beginOuting(canyon, "return");
  renderOnPhone(<NavigationScreen />);
  await waitFor(() => expect(gps.watches.size).toBe(1));
  await act(async () => gps.move({ ...at(0, 10), ...reading }));
  await screen.findByText("GPS weak. Do not rely on the position");
  expect(screen.getByText("10 m to the south")).toBeTruthy();
  await act(async () => gps.move({ ...at(0, 10), time: Date.now() + 1000 }));
  await screen.findByText("You have arrived");
});

test("Emergency says when the position is rough, and keeps a good one over a rough one that follows", async () => {
  const gps = simulateGps();
  renderOnPhone(<EmergencyScreen />);
  await waitFor(() => expect(gps.watches.size).toBe(1));
  await act(async () => gps.move({ ...at(0, 10), accuracy: 2000 }));
  await screen.findByText(/^This position is rough/);
  await act(async () => gps.move(at(0, 0)));
  await act(async () => gps.move({ ...at(0, 900), accuracy: 2000 }));
  expect(screen.getByText("44.10000, 7.10000")).toBeTruthy();
});

test("the shuttle that was fetched at home is still shown with no signal", async () => {
  const route = routeAlong([
    [0, 2000],
    [500, 2000],
    [500, 0],
    [0, 0],
  ]);
  for (const answer of [{ body: route }, undefined]) {
    answerRequests(() => answer);
    queryClient.clear();
    renderOnPhone(<ShuttleItem from={at(0, 2000)} to={at(0, 0)} />);
    await screen.findByText(/^3 km · \d+ min$/);
    screen.unmount();
  }
});
