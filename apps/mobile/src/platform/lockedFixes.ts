import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { type Fix, fixOf } from "./gps.types";

const TASK = "navigation";

/** Whether fixes go on with the screen locked. */
export const hasLockedFixes: boolean = true;

/** Call as the app loads, outside any component: the system may start it only to hand over fixes. */
export function onLockedFixes(listener: (fixes: Fix[]) => Promise<void>): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (!error) await listener(data.locations.map(fixOf).sort((a, b) => a.time - b.time));
  });
}

// One at a time, so that a stop never overtakes the start before it.
let latest: Promise<unknown> = Promise.resolve();
function inTurn(change: () => Promise<void>): Promise<void> {
  const done = latest.then(change);
  latest = done.catch(() => {});
  return done;
}

/** Only works while the app is in front, which is why it needs no permission for location in the background. */
export function startLockedFixes(notice: { title: string; body: string }): Promise<void> {
  return inTurn(() =>
    Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      // Someone who stands still off the track must still get fixes, since they are the only clock.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
    }),
  );
}

export function stopLockedFixes(): Promise<void> {
  return inTurn(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  });
}
