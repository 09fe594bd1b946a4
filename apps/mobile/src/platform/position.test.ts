import { waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { simulateGps } from "@/testing/gps";
import { askPositionPermission, currentFix, positionPermission, watchPosition } from "./position";

const here = { lat: 44.1, lng: 7.1 };
const running = (gps, count) => waitFor(() => expect(gps.watches.size).toBe(count));

test("nothing asks for permission but the call that says so, and a waiting watch then starts", async () => {
  const gps = simulateGps("undetermined");
  const onFix = jest.fn();
  const stop = watchPosition(onFix);
  expect(await currentFix()).toBeNull();
  expect(await positionPermission()).toBe("unasked");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();

  expect(await askPositionPermission()).toBe("granted");
  await running(gps, 1);
  gps.move({ ...here, time: 5 });
  expect(onFix.mock.calls).toEqual([[{ ...here, accuracyM: 8, headingDeg: null, time: 5 }]]);
  stop();
});

test("a refusal is reported, and starts nothing", async () => {
  simulateGps("undetermined", "denied");
  expect(await askPositionPermission()).toBe("denied");
  expect(await positionPermission()).toBe("denied");
  expect(await currentFix()).toBeNull();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test("a no to Android's offer of location by Wi-Fi leaves the GPS", async () => {
  const gps = simulateGps();
  Location.watchPositionAsync.mockRejectedValueOnce(new Error("Unsatisfied device settings"));
  const stop = watchPosition(jest.fn());
  await running(gps, 1);
  expect(Location.watchPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  stop();
});

test("listeners share one watch, which ends with the last of them", async () => {
  const gps = simulateGps();
  const [early, late] = [jest.fn(), jest.fn()];
  const stopEarly = watchPosition(early);
  await running(gps, 1);
  gps.move({ ...here, heading: 270, speed: 1.2 });
  const stopLate = watchPosition(late);
  expect(await currentFix()).toMatchObject({ ...here, headingDeg: 270 });
  expect(late).toHaveBeenCalledTimes(1);

  stopEarly();
  // Android reports a heading of 0 for someone standing still.
  gps.move({ ...here, heading: 0, speed: 0, accuracy: -1 });
  expect(late).toHaveBeenLastCalledWith(expect.objectContaining({ headingDeg: null, accuracyM: null }));
  expect(early).toHaveBeenCalledTimes(1);
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  stopLate();
  await running(gps, 0);
});

test("an old fix is not passed off as the current one", async () => {
  const gps = simulateGps();
  const stop = watchPosition(() => {});
  await running(gps, 1);
  gps.move({ ...here, time: Date.now() - 600_000 });
  jest.useFakeTimers();
  const fix = currentFix();
  await jest.advanceTimersByTimeAsync(45_000);
  jest.useRealTimers();
  expect(await fix).toBeNull();
  stop();
});
