import { answerRequests } from "@/testing/network";
import { reportDocument, reportList } from "@/testing/reports";
import { rememberReport, useReportCopies } from "./reportCopies";
import { localFeed, pollingFeed } from "./reportFeed";

jest.useFakeTimers();

const at = (minute) => `2027-01-05T10:0${minute}:00.000Z`;
const event = (minute) => ({
  type: "report_published",
  reportId: `r${minute}`,
  canyonId: "c",
  createdAt: at(minute),
});

test("polling asks every 15 s from where it left off, every 60 s while unreachable, and not once stopped", async () => {
  const replies = [
    { body: { version: 1, updates: [event(1)], next: "more" } },
    { body: { version: 1, updates: [event(2)], next: null } },
    undefined,
    { body: { version: 2, updates: [event(3)], next: null } },
  ];
  const start = Date.now();
  const asked = [];
  answerRequests(({ query }) => {
    asked.push([(Date.now() - start) / 1000, query.since]);
    return replies.shift();
  });
  const listener = jest.fn();
  const stop = pollingFeed.subscribe("c", at(0), listener);
  await jest.advanceTimersByTimeAsync(106_000);
  stop();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(asked).toEqual([
    [15, at(0)],
    [15, at(1)],
    [30, at(2)],
    [90, at(2)],
    [105, at(3)],
  ]);
  expect(listener.mock.calls.flat()).toEqual([event(1), event(2), event(3)]);
});

test("the local feed tells once of each later report, from the device's copy and from the outbox", async () => {
  const report = (minute) => reportDocument({ id: `r${minute}`, createdAt: at(minute) });
  useReportCopies.setState({ c: { ...reportList({ reports: [report(2), report(1)] }), checkedAt: 0 } });
  const listener = jest.fn();
  const stop = localFeed.subscribe("c", at(1), listener);
  await rememberReport("c", "r3", report(3));
  stop();
  await rememberReport("c", "r4", report(4));
  expect(listener.mock.calls.flat()).toEqual([event(2), event(3)]);
});
