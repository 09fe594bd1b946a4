import { fetch } from "expo/fetch";
import * as z from "zod";
import { answerRequests, refusal } from "@/testing/network";
import { Refused, Unreachable } from "./failure";
import { path, request } from "./request";
import { session } from "./session";

const user = {
  id: "u",
  nickname: "Writer",
  nicknameChosen: true,
  role: "canyoner",
  createdAt: "2027-01-01T00:00:00Z",
};
const reply = z.object({ version: z.int() });

beforeEach(() => session.update({ token: "secret", user }));
afterEach(() => jest.useRealTimers());

test("a request carries the token, and its values stay values", async () => {
  const requests = answerRequests(() => ({ body: { version: 1 } }));
  await request(path`/canyons/${"a/b?c"}`, reply, { query: { q: "é&x=1", cursor: null } });
  expect(requests).toMatchObject([
    { path: "/canyons/a%2Fb%3Fc", headers: { authorization: "Bearer secret" } },
  ]);
  expect(requests[0].query).toEqual({ q: "é&x=1" });
});

test("a server that never answers is given up after 10 s, and nobody is signed out", async () => {
  jest.useFakeTimers();
  answerRequests(() => new Promise(() => {}));
  const failed = jest.fn();
  request("/me", reply).catch(failed);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.any(Unreachable));
  expect(session.get().token).toBe("secret");
});

test("a body that neither ends nor heeds the signal is given up too", async () => {
  jest.useFakeTimers();
  fetch.mockResolvedValueOnce({ body: { getReader: () => ({ read: () => new Promise(() => {}) }) } });
  const failed = jest.fn();
  request("/me", reply).catch(failed);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(failed).toHaveBeenCalledWith(expect.any(Unreachable));
});

test("a portal's 401 is no answer from our server", async () => {
  answerRequests(() => ({ status: 401, body: new TextEncoder().encode("<html>Log in to the Wi-Fi</html>") }));
  await expect(request("/me", reply)).rejects.toThrow(Unreachable);
  expect(session.get().token).toBe("secret");
});

test("an expired session keeps its user, and reading goes on without it", async () => {
  answerRequests(({ headers }) =>
    headers.authorization ? refusal(401, "unauthorized") : { body: { version: 4 } },
  );
  expect(await request("/canyons/a", reply)).toEqual({ version: 4 });
  expect(session.get()).toEqual({ token: null, user });
});

test("a refusal keeps the server's reasons", async () => {
  answerRequests(() => ({
    status: 422,
    body: { code: "rule", message: "No", problems: ["Descent track missing"] },
  }));
  const error = await request("/canyons/a", reply, { method: "PUT", body: {} }).catch((caught) => caught);
  expect(error).toBeInstanceOf(Refused);
  expect(error.problems).toEqual(["Descent track missing"]);
});
