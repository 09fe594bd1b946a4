import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { signIns } from "../db/schema";
import { startMailbox } from "../testing/mailbox";
import { MODERATOR, serverForFile, serverForTest } from "../testing/server";
import { SESSION_DAYS } from "./sessions";

const mailbox = await startMailbox();
afterAll(() => mailbox.close());
const settings = { SMTP_URL: mailbox.url, MAIL_FROM: "club@example.test", LOG_LEVEL: "debug" };
const server = await serverForFile({ dev: false, settings });
const twin = await serverForFile({ dev: false, settings, beside: server });
const development = await serverForFile({ beside: server });

let email = "";
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
});
const ask = (on = server, headers = {}) => on.call("POST", "/auth/request", { body: { email }, headers });
const verify = (code, on = server, options = {}) =>
  on.call("POST", "/auth/verify", { body: { email, code }, ...options });
const wait = (minutes) => {
  server.clock.aheadMs += minutes * 60_000;
};
async function newCode() {
  expect((await ask()).status).toBe(200);
  return mailbox.lastCode(email);
}
const guess = (code, times) =>
  Promise.all(
    Array.from({ length: times }, (_, n) =>
      verify(code === "111111" ? "222222" : "111111", n % 2 ? twin : server),
    ),
  );

test("a mailed code signs in once, on either server", async () => {
  const code = await newCode();
  expect(mailbox.mails.at(-1)).toMatchObject({ to: [email], from: "club@example.test" });
  const replies = await Promise.all([verify(code), verify(code, twin)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  const session = replies.find(({ status }) => status === 200).body;
  expect(session.user).toMatchObject({
    nickname: expect.stringMatching(/^Canyoner \d+$/),
    nicknameChosen: false,
    role: "canyoner",
  });
  expect(JSON.stringify(session)).not.toContain(email.split("@")[0]);
  for (const on of [server, twin])
    expect((await on.ok("GET", "/me", { as: session })).id).toBe(session.user.id);
});

test("an address is the same in any case, a pasted code may hold spaces, and the reply hides who is known", async () => {
  const unknown = await ask();
  const { user } = (await verify(mailbox.lastCode(email))).body;
  const typed = ` ${email.toUpperCase()} `;
  expect(await server.ok("POST", "/auth/request", { body: { email: typed } })).toEqual(unknown.body);
  const code = mailbox.lastCode(email).replace(/.../, "$& ");
  expect((await server.ok("POST", "/auth/verify", { body: { email: typed, code } })).user).toEqual(user);
});

test("the mail is in the language asked for", async () => {
  await ask(server, { "accept-language": "fr-FR,fr;q=0.9,en;q=0.8" });
  expect(mailbox.mails.at(-1).text).toMatch(
    /^Votre code de connexion est \d{6}\n\nIl est valable une seule fois/,
  );
});

test("a code lasts ten minutes, and only for its address", async () => {
  const code = await newCode();
  wait(9);
  expect((await server.call("POST", "/auth/verify", { body: { email: MODERATOR, code } })).status).toBe(401);
  expect((await verify(code)).status).toBe(200);
  const late = await newCode();
  wait(10);
  expect((await verify(late)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
])("after %i wrong tries the right code gives %i", async (tries, status) => {
  const code = await newCode();
  await guess(code, tries);
  expect((await verify(code)).status).toBe(status);
});

test("an address gets five codes an hour, across servers and in development too", async () => {
  vi.spyOn(console, "log").mockImplementation(() => {});
  const replies = await Promise.all([server, twin, server, twin, server, twin, server].map((on) => ask(on)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  wait(20);
  const { status, headers } = await ask(development);
  expect([status, Math.ceil(headers["retry-after"] / 300)]).toEqual([429, 8]);
  wait(40);
  expect((await ask()).status).toBe(200);
});

test("asking again does not reset the day's budget of wrong tries", async () => {
  for (let round = 0; round < 4; round++) await guess(await newCode(), 5);
  wait(120);
  expect(await verify(await newCode())).toMatchObject({
    status: 429,
    headers: { "retry-after": expect.anything() },
  });
  wait(22 * 60);
  expect((await verify(await newCode())).status).toBe(200);
});

test("mail that cannot be sent gives 503, costs no code, and leaves the last one valid", async () => {
  const code = await newCode();
  mailbox.refusing = true;
  onTestFinished(() => {
    mailbox.refusing = false;
  });
  for (let tries = 0; tries < 6; tries++) {
    expect(await ask()).toMatchObject({ status: 503, body: { message: "Sign-in unavailable, try later" } });
  }
  const session = (await verify(code)).body;
  expect(session.token).toBeDefined();

  await server.ok("GET", "/canyons?near=44.123,7.456&q=secret", { as: session, remoteAddress: "192.0.2.7" });
  const logs = server.logs.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0 })).join("\n");
  expect(logs).toContain("mail could not be sent");
  for (const secret of ["@example", code, session.token, "44.123", "secret", "192.0.2.7"])
    expect(logs).not.toContain(secret);
});

test("neither a code nor an address without an account is stored readable", async () => {
  const code = await newCode();
  const values = (await server.db.read.select().from(signIns)).flatMap(Object.values);
  expect(values.length).toBeGreaterThan(0);
  expect(values).not.toContain(code);
  expect(JSON.stringify(values)).not.toContain("@");
});

test("a session expires, and a token that was altered is nobody's", async () => {
  const session = (await verify(await newCode())).body;
  const [, payload, signature] = session.token.split(".");
  const unsigned = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${payload}.`;
  for (const token of [unsigned, session.token.replace(signature, [...signature].reverse().join("")), "x"]) {
    expect((await server.call("GET", "/me", { as: { token } })).status).toBe(401);
  }
  wait(SESSION_DAYS * 24 * 60 + 1);
  expect((await server.call("GET", "/me", { as: session })).status).toBe(401);
  await server.ok("GET", "/canyons", { as: session });
});

test("development prints a code that works", async () => {
  const print = vi.spyOn(console, "log").mockImplementation(() => {});
  await ask(development);
  expect((await verify(print.mock.lastCall[0].match(/: (\d{6})$/)[1], development)).status).toBe(200);
});

test("the development code and its tokens are worthless outside development", async () => {
  await newCode();
  expect((await verify("000000")).status).toBe(401);
  const session = await development.signIn(MODERATOR);
  expect(session.user.role).toBe("moderator");
  expect((await server.call("GET", "/me", { as: session })).status).toBe(401);
});

test.each([
  [{ headers: { host: "127.0.0.1:8080" } }, 200],
  [{ remoteAddress: "::1" }, 200],
  [{ remoteAddress: "192.0.2.7" }, 401],
  [{ headers: { host: "localhost.example.test" } }, 401],
  [{ headers: { "x-forwarded-for": "127.0.0.1" } }, 401],
  [{ headers: { forwarded: "for=127.0.0.1" } }, 401],
  [{ headers: { "x-real-ip": "127.0.0.1" } }, 401],
  [{ headers: { via: "1.1 proxy" } }, 401],
])("the development code from %j gives %i", async (options, status) => {
  expect((await verify("000000", development, options)).status).toBe(status);
});

test("a mail server that stalls holds up nothing else", async () => {
  const sockets = [];
  const silent = createServer((socket) => sockets.push(socket));
  await once(silent.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => silent.close());
  const stalled = await serverForTest({
    beside: server,
    settings: { SMTP_URL: `smtp://127.0.0.1:${silent.address().port}` },
  });
  vi.spyOn(console, "log").mockImplementation(() => {});
  let answered = 0;
  const waiting = Array.from({ length: 12 }, (_, n) =>
    stalled.call("POST", "/auth/request", { body: { email: `${n}${email}` } }).finally(() => answered++),
  );
  await vi.waitFor(() => expect(sockets).toHaveLength(12), { timeout: 60_000 });
  await stalled.addCanyon(await stalled.signIn());
  await stalled.ok("GET", "/canyons");
  expect(answered).toBe(0);
  for (const socket of sockets) socket.end("421 Closing\r\n");
  for (const reply of await Promise.all(waiting)) expect(reply.status).toBe(503);
});
