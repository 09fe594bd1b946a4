/** A catalogue row of which nothing is known but its name. */
export function summary(name, changes = {}) {
  return {
    id: name,
    version: 1,
    name,
    region: null,
    vertical: null,
    aquatic: null,
    commitment: null,
    totalMin: null,
    ropeM: null,
    ropeAtLeast: false,
    shuttle: null,
    start: null,
    access: "unknown",
    closedPeriod: null,
    accessCheckedOn: null,
    bestMonths: [],
    latestReportDate: null,
    latestWaterLevel: null,
    latestWarning: null,
    ...changes,
  };
}
