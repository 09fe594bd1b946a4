import { expect, test } from "vitest";
import { readMinutes } from ".";

test.each([
  [90, ["1h30", "1 H 30", "1:30", "01:30:00", "90", "90'", "1,5 h", "1.5 hours", "1h30min", "1 hr 30 min."]],
  [45, ["45 min", "45mn", "0h45", "0:45", "0.75h", "45 minutes"]],
  [120, ["2h", "2 heures", "2h00"]],
  [65, ["1h05", "1 h 5 min", "1 heure et 5 minutes"]],
  ["entry.ambiguousTime", ["1.30", "1,5", "1.30 h", "1h5", "1:5"]],
  ["entry.time", ["", "h", "1h75", "1:75", "-20", "2-3h", "2 days"]],
])("%s is what these give: %j", (expected, spellings) => {
  for (const text of spellings) {
    const time = readMinutes(text);
    expect.soft(time.ok ? time.value : time.message.key, text).toBe(expected);
  }
});
