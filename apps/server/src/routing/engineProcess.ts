import { fork } from "node:child_process";
import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";
import type { EngineMessage } from "./engine.worker";

export type Answer = Extract<EngineMessage, { reply: unknown } | { refusal: string }>;

/** Valhalla in a process of its own, since it can crash and it would starve the server's thread pool. */
export type EngineProcess = {
  /** Rejects with the reason why it cannot run. */
  ready: Promise<void>;
  /** One query at a time, once ready. */
  ask(query: object): Promise<Answer>;
  hasEnded(): boolean;
  end(): Promise<void>;
};

/** The build puts the worker beside the bundle. From source, it needs a TypeScript loader. */
function workerEntry(): { file: URL; execArgv: string[] } {
  if (!import.meta.url.endsWith(".ts"))
    return { file: new URL("engine.worker.js", import.meta.url), execArgv: [] };
  const loader = pathToFileURL(createRequire(import.meta.url).resolve("tsx"));
  return { file: new URL("engine.worker.ts", import.meta.url), execArgv: ["--import", loader.href] };
}

export function startEngineProcess(roadsDir: string, onStart: (pid?: number) => void): EngineProcess {
  const { file, execArgv } = workerEntry();
  const child = fork(file, [roadsDir], { execArgv, env: {}, stdio: ["ignore", "ignore", "ignore", "ipc"] });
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
    hasEnded: () => death !== undefined,
    end,
  };
}
