import { fork } from "node:child_process";
import { workerEntry } from "../resources";
import type { EngineMessage } from "./engine.worker";

export type Answer = Extract<EngineMessage, { reply: unknown } | { refusal: string }>;

/** Valhalla in a process of its own, since it can crash and it would starve the server's thread pool. */
export type EngineProcess = {
  /** Rejects with the reason why it cannot run. */
  ready: Promise<void>;
  /** One query at a time, once ready. */
  ask(query: object): Promise<Answer>;
  /** Why it ended, once it has. */
  death(): Error | undefined;
  end(): Promise<void>;
};

export function startEngineProcess(roadsDir: string, onStart: (pid?: number) => void): EngineProcess {
  const { filename, execArgv } = workerEntry("routing/engine.worker");
  const child = fork(filename, [roadsDir], {
    execArgv,
    env: {},
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
  onStart(child.pid);
  let death: Error | undefined;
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
  child.on("message", (message: EngineMessage) => listener?.resolve(message));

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
    death: () => death,
    end,
  };
}
