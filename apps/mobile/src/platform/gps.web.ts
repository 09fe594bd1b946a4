import { fixOf, type Gps, type PositionPermission } from "./gps.types";

/** Safari goes on reporting "prompt" after the person has answered. */
let answer: PositionPermission = "unasked";

export const gps: Gps = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: "geolocation" });
    return state === "prompt" ? answer : state;
  },
  async ask() {
    // A browser asks only when a position is wanted. The timeout runs from the person's answer.
    answer = await new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve("granted"),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
        { maximumAge: Number.POSITIVE_INFINITY, timeout: 1000 },
      ),
    );
    return answer;
  },
  watch(onFix) {
    const id = navigator.geolocation.watchPosition((reading) => onFix(fixOf(reading)), null, {
      enableHighAccuracy: true,
    });
    return () => navigator.geolocation.clearWatch(id);
  },
};
