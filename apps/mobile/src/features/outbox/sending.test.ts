import { observationSchema } from "@canyon-topo/core";
import fc from "fast-check";
import { files } from "@/platform/files";
import { keyValue } from "@/platform/keyValue";
import { answerRequests, refusal } from "@/testing/network";
import { reportDocument } from "@/testing/reports";

// These outlive a restart: the disk, the network, and what holds no state.
const LASTING = [
  "@/platform/files",
  "@/platform/keyValue",
  "@/platform/secrets",
  "@/platform/crypto",
  "@/platform/serverUrl",
  "@/platform/streamingFetch",
  "@/i18n/words",
  "@canyon-topo/core",
  "zod",
  "zustand",
];
for (const name of LASTING) {
  const module = require(name);
  jest.doMock(name, () => module);
}
jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick", "queueMicrotask"] });

const PEOPLE = ["anna", "bruno"].map((id) => ({
  id,
  nickname: id,
  nicknameChosen: true,
  role: "canyoner",
  createdAt: "2027-01-01T00:00:00.000Z",
}));
const hooks = { onDelivered: async () => {}, onRejected() {}, onPostponed() {} };
const settle = () => new Promise(setImmediate);

/** A new run of the app, which knows only what is on disk. */
function startApp() {
  const app = {};
  jest.isolateModules(() => {
    Object.assign(
      app,
      require("./outbox"),
      require("./sending"),
      require("./removeUnusedPhotos"),
      require("@/api/session"),
    );
  });
  return app;
}

/** Keeps reports as the API describes. A token is its holder's id. */
function handle(stored, { method, path, query, body, headers }) {
  const id = body?.id ?? path.split("/").at(-1);
  const authorId = headers.authorization?.replace("Bearer ", "");
  const before = stored.get(id);
  if (!authorId && method !== "GET") return refusal(401, "unauthorized");
  if (before === null) return refusal(410, "gone");
  if (!before && method !== "POST" && !query.forestall) return refusal(404, "not_found");
  if (method === "GET") return { body: { ...reportDocument({ id }), version: stored.version } };
  if (query.version && Number(query.version) !== stored.version) return refusal(409, "stale_version");
  if (before && before.authorId !== authorId) return refusal(403, "forbidden");
  if (method === "DELETE") {
    stored.set(id, null);
    return { body: { version: 1 } };
  }
  const photos = body.photos.map(
    (photo) => photo.data ?? before?.photos.find((data) => data === `jpeg ${photo.id}`),
  );
  if (photos.includes(undefined)) return refusal(422, "broken_rule");
  const sent = { authorId, text: body.text, photos };
  if (before && method === "POST" && JSON.stringify(before) !== JSON.stringify(sent))
    return refusal(409, "id_taken");
  if (!before || method === "PUT") stored.version++;
  stored.set(id, sent);
  return { body: reportDocument({ id }) };
}

const FATES = {
  answered: (serve) => serve(),
  neverArrives: () => undefined,
  replyLost: (serve) => void serve(),
  portalAnswers: () => ({ body: new TextEncoder().encode("<html>Log in to the hotel</html>") }),
  serverFails: () => refusal(503, "unavailable"),
  failsAfterStoring: (serve) => serve() && refusal(500, "internal"),
  rateLimited: () => refusal(429, "rate_limited"),
  sessionExpired: () => refusal(401, "unauthorized"),
  refused: () => refusal(403, "banned"),
};

/** Plays the steps, then lets everything through. Gives what the server holds and what the authors meant it to. */
async function play(steps) {
  for (const key of keyValue.keys()) keyValue.remove(key);
  const stored = Object.assign(new Map(), { version: 1 });
  const heldUp = [];
  const meant = new Map();
  let inFlight = [];
  answerRequests(
    (request) => new Promise((resolve) => inFlight.push({ resolve, serve: () => handle(stored, request) })),
  );
  let app = startApp();
  let count = 0;
  const send = () => app.sendWaiting(hooks).then(app.removeUnusedPhotos);
  const signIn = (user) => app.session.update({ token: user.id, user });
  const written = (id) => ({
    id,
    canyonId: "canyon",
    canyonName: "Canyon",
    author: app.session.get().user,
    observation: observationSchema.parse(reportDocument({ text: `Wording number ${++count}` })),
  });
  /** One that the person at the device may change. */
  const pickOwn = (nth) => {
    const own = [...meant].filter(
      ([, report]) => report && [undefined, app.session.get().user?.id].includes(report.authorId),
    );
    return own[nth % own.length] ?? [];
  };
  async function write(id, kept, withPhoto) {
    const photos = [
      ...kept.map((data) => ({ id: data.slice(5) })),
      ...(withPhoto ? [{ id: `p${count}`, data: `jpeg p${count}` }] : []),
    ];
    const report = { ...written(id), photos, onServer: meant.has(id) ? "yes" : "no" };
    await app.queueReport(report);
    // Whoever edits an unsigned report and presses Send signs it.
    const authorId = meant.get(id)?.authorId ?? report.author?.id;
    meant.set(id, {
      authorId,
      text: report.observation.text,
      photos: photos.map((photo) => `jpeg ${photo.id}`),
    });
  }
  function signUnsigned() {
    const { user } = app.session.get();
    const ids = [...meant].filter(([, report]) => report && !report.authorId).map(([id]) => id);
    app.signReports(ids, user);
    for (const id of ids) meant.get(id).authorId = user.id;
  }
  const actions = {
    write: (n) => write(`r${count}`, [], n % 2),
    edit(n) {
      const [id, report] = pickOwn(n);
      return id && write(id, report.photos.slice(-1), n % 3 === 0);
    },
    remove(n) {
      const [id] = pickOwn(n);
      if (!id) return;
      if (["no", "maybe"].includes(app.outbox.read()[id]?.onServer)) app.discard(id);
      else app.queueDeletion({ ...written(id), photos: [] });
      meant.set(id, null);
    },
    reply(n) {
      const fate = n < 30 ? "answered" : Object.keys(FATES)[n % 9];
      // A refused deletion is told to the person and dropped.
      const isDeleting = Object.values(app.outbox.read()).some(({ withdrawn }) => withdrawn);
      const request = inFlight.shift();
      request?.resolve(FATES[fate === "refused" && isDeleting ? "neverArrives" : fate](request.serve));
    },
    holdUp() {
      const request = inFlight.shift();
      if (request) heldUp.push(request.serve);
      request?.resolve(undefined);
    },
    arriveLate: (n) => heldUp.splice(n % heldUp.length, 1)[0]?.(),
    signIn: (n) => signIn(PEOPLE[n % 2]),
    signOut: () => app.session.update({ token: null, user: null }),
    sign: () => app.session.get().token && signUnsigned(),
    restart(n) {
      // The app is killed and never hears back. Its last request may or may not have arrived.
      if (n % 2) for (const { serve } of inFlight) serve();
      inFlight = [];
      jest.clearAllTimers();
      app = startApp();
    },
  };
  signIn(PEOPLE[0]);
  for (const [action, n] of steps) {
    await actions[action](n);
    // As in the app, a change starts a round of sending.
    if (action !== "reply" && n % 4 > 0) void send();
    await settle();
    for (const [id, report] of meant) {
      const isSafe =
        !report ||
        app.outbox.read()[id]?.observation.text === report.text ||
        stored.get(id)?.text === report.text;
      expect([id, isSafe]).toEqual([id, true]);
    }
  }
  for (const person of PEOPLE) {
    signIn(person);
    signUnsigned();
    for (const id of Object.keys(app.outbox.read())) app.amend(id, { rejection: null });
    void send();
    for (await settle(); inFlight.length > 0; await settle()) actions.reply(0);
  }
  for (const serve of heldUp) serve();
  const existing = (reports) => Object.fromEntries([...reports].filter(([, report]) => report));
  return {
    stored: existing(stored),
    meant: existing(meant),
    left: [keyValue.keys(), await files.list("outbox-photos")].flat(),
  };
}

const WEIGHTS = {
  write: 3,
  edit: 4,
  remove: 1,
  reply: 12,
  holdUp: 3,
  arriveLate: 1,
  signIn: 2,
  signOut: 1,
  sign: 1,
  restart: 1,
};
const step = fc.tuple(
  fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  fc.noBias(fc.nat(89)),
);

const OVERTAKEN = ["write reply edit reply holdUp edit reply reply", "write holdUp remove reply"].map(
  (story) => [story.split(" ").map((action) => [action, 1])],
);

test("whatever fails, each report ends up stored once, in its last wording, under its author's name", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), async (steps) => {
      const { stored, meant, left } = await play(steps);
      expect(stored).toEqual(meant);
      expect(left).toEqual([]);
    }),
    { seed: 3, numRuns: 60, examples: OVERTAKEN },
  );
}, 120_000);
