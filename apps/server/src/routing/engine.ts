import type { FastifyBaseLogger } from "fastify";
import pLimit from "p-limit";
import { within } from "../waiting/within";
import { type Answer, type EngineProcess, startEngineProcess } from "./engineProcess";
import { graphStamp } from "./graph";

/** The app gives up after ten seconds. */
const PATIENCE_MS = 8000;
/** After a failed start, so that requests do not each cost a process. */
const REST_MS = 10_000;

export type Engine = {
  ask(query: object): Promise<Answer | "noGraph" | "down">;
  close(): Promise<void>;
};

type Options = {
  roadsDir: string;
  log: Pick<FastifyBaseLogger, "info" | "warn">;
  now(): Date;
  patienceMs?: number;
};
type Running = EngineProcess & { stamp: string; failedToStartAt?: number };

/** Starts the engine at the first query, and again after an import, a crash or a stall. */
export function createEngine({ roadsDir, log, now, patienceMs = PATIENCE_MS }: Options): Engine {
  const inTurn = pLimit(1);
  let running: Running | undefined;
  let closed = false;

  function engineFor(stamp: string): Running {
    if (running?.stamp === stamp) {
      const resting = now().getTime() < (running.failedToStartAt ?? 0) + REST_MS;
      const fault = running.fault();
      if (resting || !fault) return running;
      if (!running.failedToStartAt) log.warn({ err: fault }, "routing engine failed between two routes");
    }
    void running?.end();
    const announce = (enginePid?: number): void => log.info({ enginePid }, "routing engine started");
    const started: Running = { ...startEngineProcess(roadsDir, now, announce), stamp };
    started.ready.catch((error) => {
      started.failedToStartAt = now().getTime();
      if (running === started && !closed) log.warn({ err: error }, "routing engine could not start");
    });
    running = started;
    return started;
  }

  async function answer(query: object): ReturnType<Engine["ask"]> {
    const stamp = await graphStamp(roadsDir);
    if (!stamp) return "noGraph";
    if (closed) return "down";
    const engine = engineFor(stamp);
    // A slow start is left to go on: checking a continent's tiles takes longer than anyone waits.
    const isReady = engine.ready.then(
      () => true,
      () => false,
    );
    const answered = (await within(patienceMs, isReady)) ? await askOrEnd(engine, query) : "down";
    // An import that ended meanwhile has removed the tiles from under the engine.
    return (await graphStamp(roadsDir)) === stamp ? answered : answer(query);
  }

  async function askOrEnd(engine: Running, query: object): Promise<Answer | "down"> {
    try {
      const answered = await within(patienceMs, engine.ask(query));
      if (answered) return answered;
      throw new Error("The routing engine stalled");
    } catch (error) {
      log.warn({ err: error }, "routing engine failed");
      await engine.end();
      running = undefined;
      return "down";
    }
  }

  return {
    async ask(query) {
      let abandoned = false;
      const answered = await within(
        patienceMs,
        inTurn(() => (abandoned ? "down" : answer(query))),
      );
      abandoned = true;
      return answered ?? "down";
    },
    async close() {
      closed = true;
      await running?.end();
    },
  };
}
