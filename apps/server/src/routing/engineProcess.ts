import { fork } from "node:child_process";
import { workerEntry } from "../resources";
import type { EngineMessage } from "./engine.worker";

/** A start may take any time, since it checks every tile of a continent, but no single tile takes this long. */
const START_SILENCE_MS = 60_000;

export type Answer = Extract<EngineMessage, { reply: unknown } | { refusal: string }>;

/** Valhalla in a process of its own, since it can crash and it would starve the server's thread pool. */
export type EngineProcess = {
  /** Rejects with the reason why it cannot run. */
  ready: Promise<void>;
  /** One query at a time, once ready. */
  ask(query: object): Promise<Answer>;
  /** Why it will never answer: it ended, or hangs while starting. */
  fault(): Error | undefined;
  end(): Promise<void>;
};

export function startEngineProcess(
  roadsDir: string,
  now: () => Date,
  onStart: (pid?: number) => void,
): EngineProcess {
  const { filename, execArgv } = workerEntry("routing/engine.worker");
  const child = fork(filename, [roadsDir], {
    execArgv,
    env: {},
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
  onStart(child.pid);
  let death: Error | undefined;
  let startHeardAt: Date | undefined = now();
  let listener: { resolve(message: EngineMessage): void; reject(error: Error): void } | undefined;
  const ended = new Promise<void>((resolve) => {
    function die(error: Error): void {
      death ??= error;
      child.kill("SIGKILL");
      listener?.reject(death);
      resolve();
    }
    child.on("error", die);
    child.on("exit", (code, signal) => die(new Error(`The routing engine ended with ${signal ?? code}`)));
  });
  child.on("message", (message: EngineMessage) => {
    startHeardAt = "checked" in message ? now() : undefined;
    if (!startHeardAt) listener?.resolve(message);
  });

  const nextMessage = (): Promise<EngineMessage> =>
    new Promise((resolve, reject) => {
      listener = { resolve, reject };
      if (death) reject(death);
    });
  function end(): Promise<void> {
    child.kill("SIGKILL");
    return ended;
  }

  return {
    ready: nextMessage().then(async (message) => {
      if (!("fault" in message)) return;
      await end();
      throw new Error(message.fault);
    }),
    ask(query) {
      child.send(query);
      return nextMessage() as Promise<Answer>;
    },
    fault() {
      const hangs = startHeardAt && now().getTime() - startHeardAt.getTime() > START_SILENCE_MS;
      return death ?? (hangs ? new Error("The routing engine hung while starting") : undefined);
    },
    end,
  };
}
