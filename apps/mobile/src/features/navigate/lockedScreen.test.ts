import { at, routeAlong } from "@canyon-topo/core/testing/walker";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Location from "expo-location";
import * as Speech from "expo-speech";
import { defineTask } from "expo-task-manager";
import { Vibration } from "react-native";
import { keyValue } from "@/platform/keyValue";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { useGuidance } from "./guidanceState";
import { keepRoute } from "./keptRoutes";
import "./lockedScreen";
import { beginOuting, changeOuting, endOuting, navigation, pauseOuting, switchLeg } from "./outing";

// No screen is rendered and no timer runs here, as on a locked Android phone that restarted the app for its fixes.
const [[taskName, task]] = defineTask.mock.calls;
const [descent] = canyonDocument().tracks;
const canyon = canyonDocument({
  departureParking: at(900, 1500),
  tracks: [descent, { ...descent, segment: "approach", points: [at(0, 0), at(0, 1000)] }],
});
const settle = () => new Promise(setImmediate);
const spoken = () => Speech.speak.mock.calls.map(([text]) => text);

let clock = Date.now();
/** One batch of a fix a second, `place` giving metres east and north. */
async function deliver(seconds, place, order = (locations) => locations) {
  const locations = Array.from({ length: seconds }, (_, second) => {
    const { lat, lng } = at(...place(second));
    clock += 1000;
    return { timestamp: clock, coords: { latitude: lat, longitude: lng, accuracy: 8, heading: 0, speed: 0 } };
  });
  await task({ data: { locations: order(locations) }, error: null });
  await settle();
}
const stand = (seconds, east, north = 300) => deliver(seconds, () => [east, north]);

beforeEach(async () => {
  await endOuting();
  jest.spyOn(Vibration, "vibrate").mockImplementation(() => {});
  jest.clearAllMocks();
});

test("batches of fixes raise the alarm at 30 s, say the way back, repeat it and clear", async () => {
  await beginOuting(canyon, "approach");
  await stand(10, 0);
  await stand(20, 60);
  await deliver(
    10,
    () => [60, 300],
    (locations) => locations.reverse(),
  );
  expect(Vibration.vibrate).not.toHaveBeenCalled();

  await stand(1, 60);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  await stand(30, 60);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
  await stand(6, 10);
  expect(spoken()).toEqual(["Off track. Track is 60 m to the west", "Back on the track"]);
  expect(JSON.parse(keyValue.get("navigation")).data.outing.alongM).toBeCloseTo(300, 0);
});

test("silence holds for one warning only", async () => {
  await beginOuting(canyon, "approach");
  await stand(31, 60);
  useGuidance.setState({ silenced: true });
  await stand(90, 60);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await stand(6, 0);
  await stand(31, 60);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);
});

test("a pause does not count as time off the track, and the descent has no alarm", async () => {
  await beginOuting(canyon, "approach");
  await stand(20, 60);
  await pauseOuting();
  switchLeg("approach");
  await stand(20, 60);
  switchLeg("descent");
  await stand(60, 400);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  expect(navigation.get().outing.lastFix).toMatchObject(at(400, 300));
});

test("the task survives an error, and stops itself when the outing was abandoned", async () => {
  await beginOuting(canyon, "approach");
  await task({ data: undefined, error: { code: 0, message: "Location unknown" } });
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  changeOuting({ touchedAt: Date.now() - 25 * 3_600_000 });
  await stand(40, 60);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

const firstRoute = routeAlong([
  [0, 0],
  [0, 1500],
  [900, 1500],
]);

test("a drive speaks each turn once at each stage, and takes a new route after a wrong turn", async () => {
  const replies = [
    firstRoute,
    routeAlong([
      [0, 1620],
      [0, 1700],
      [900, 1700],
      [900, 1500],
    ]),
  ];
  const requests = answerRequests(() => ({ body: replies.shift() }));
  await beginOuting(canyon, "departureParking");
  await stand(1, 0, 0);
  await deliver(100, (second) => [0, second * 15]);
  expect(spoken()).toEqual(["In 1.5 km: Turn onto D1.", "In 450 m: Turn onto D1.", "Turn onto D1."]);
  expect(requests).toMatchObject([{ path: "/route", query: { from: "44.100000,7.100000", lang: "en" } }]);

  await deliver(9, (second) => [0, 1500 + second * 15]);
  expect(requests).toHaveLength(2);
  expect(useGuidance.getState().driving).toMatchObject({
    road: { route: { distance: 1180 } },
    drive: { lost: false },
  });
});

test("a fetched route outlives the app and the signal, and a failed one is asked for again", async () => {
  answerRequests(() => ({ body: firstRoute }));
  await beginOuting(canyon, "departureParking");
  await stand(1, 0, 0);
  await pauseOuting();

  let requests = answerRequests(() => undefined);
  switchLeg("departureParking");
  await stand(1, 0, 600);
  await stand(60, 0, 600);
  expect(useGuidance.getState().driving.drive.progress.alongM).toBeCloseTo(600, 0);
  expect(requests).toHaveLength(1);

  requests = answerRequests(() => refusal(422, "NoRoadNearby"));
  await stand(6, 300, 600);
  await stand(60, 300, 600);
  // The server's no stands until the car has moved.
  expect(requests).toHaveLength(1);
  expect(useGuidance.getState()).toMatchObject({
    driving: { drive: { lost: true } },
    routing: { error: { code: "NoRoadNearby" } },
  });

  requests = answerRequests(() => undefined);
  await stand(1, 400, 600);
  await stand(16, 400, 600);
  expect(requests).toHaveLength(2);
});

test("with no signal, the shuttle takes the route fetched for it, never the morning's from home", async () => {
  answerRequests(() => undefined);
  keepRoute("latest", canyon.departureParking, firstRoute);
  await beginOuting(canyon, "shuttle");
  await stand(2, 3000, 1500);
  expect(useGuidance.getState().driving).toBeNull();

  await pauseOuting();
  keepRoute(
    "shuttle",
    canyon.departureParking,
    routeAlong([
      [3000, 1500],
      [900, 1500],
    ]),
  );
  await settle();
  switchLeg("shuttle");
  await stand(2, 3000, 1500);
  expect(useGuidance.getState().driving.road.route.distance).toBe(2100);
});

test("a stored route is spoken at once, without waiting for a server that never answers", async () => {
  answerRequests(() => new Promise(() => {}));
  keepRoute("latest", canyon.departureParking, firstRoute);
  await settle();
  await beginOuting(canyon, "departureParking");
  await stand(2, 0, 1460);
  expect(spoken()).toEqual(["Turn onto D1."]);
});
