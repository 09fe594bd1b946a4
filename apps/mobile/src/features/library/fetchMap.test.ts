import { Unreachable } from "@/api/failure";
import { answerRequests } from "@/testing/network";
import { fetchManifest } from "./fetchMap";

test("cancelling ends the wait for a map that is being cut, with no time passing", async () => {
  jest.useFakeTimers();
  answerRequests(() => ({ status: 202, body: { version: 1 }, headers: { "retry-after": "5" } }));
  const job = new AbortController();
  const failed = jest.fn();
  fetchManifest("canyon", job.signal).catch(failed);
  await jest.advanceTimersByTimeAsync(1000);
  answerRequests(() => undefined);
  job.abort();
  await jest.advanceTimersByTimeAsync(0);
  expect(failed).toHaveBeenCalledWith(expect.any(Unreachable));
});
