import { messageValues } from "@canyon-topo/core/testing/messageValues";
import { appMessages } from "./areas";
import { createDates } from "./dates";

test("French has every message, with the same values as English", () => {
  for (const { en, fr } of Object.values(appMessages)) expect(messageValues(fr)).toEqual(messageValues(en));
});

test("a calendar date is shown as it is, with its year when that is not this one", () => {
  expect(createDates("en").day("2019-01-01")).toBe("1 Jan 2019");
  expect(createDates("fr").monthDay("03-31")).toBe("31 mars");
});
