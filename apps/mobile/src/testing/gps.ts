import * as Location from "expo-location";

/**
 * A phone whose location permission is `status`, and whose owner answers its question with `answer`.
 * `move` gives a reading to every running watch.
 */
export function simulateGps(status = "granted", answer = "granted") {
  let current = status;
  const watches = new Set();
  const permission = () => ({ granted: current === "granted", status: current });
  Location.getForegroundPermissionsAsync.mockImplementation(async () => permission());
  Location.requestForegroundPermissionsAsync.mockClear().mockImplementation(async () => {
    if (current === "undetermined") current = answer;
    return permission();
  });
  Location.watchPositionAsync.mockClear().mockImplementation(async (_options, onReading) => {
    watches.add(onReading);
    return { remove: () => watches.delete(onReading) };
  });
  return {
    watches,
    move({ lat, lng, time = Date.now(), ...rest }) {
      const coords = { latitude: lat, longitude: lng, accuracy: 8, heading: -1, speed: -1, ...rest };
      for (const onReading of watches) onReading({ coords, timestamp: time });
    },
  };
}
