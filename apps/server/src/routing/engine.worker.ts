import { verifiedTileDir } from "./graph";
import { valhallaConfig } from "./valhalla";

/** The process says `checked` for each tile, `ready` or `fault` once, and then `reply` or `refusal` for each query. */
export type EngineMessage =
  { checked: true } | { ready: true } | { fault: string } | { reply: unknown } | { refusal: string };

const say = (message: EngineMessage): unknown => process.send?.(message);

// Ctrl-C reaches the whole group, but the server has requests to finish. It ends this process, or dies itself.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));

try {
  const { Actor } = await import("@valhallajs/valhallajs").catch(({ code, message }) => {
    throw new Error(`Valhalla is not installed, or cannot run on this machine (${code ?? message})`);
  });
  const tileDir = await verifiedTileDir(String(process.argv[2]), () => say({ checked: true }));
  // Its log would hold people's positions.
  const actor = new Actor(valhallaConfig({ tileDir, logs: false }));
  process.on("message", (query: object) =>
    actor.route(query).then(
      (reply) => say({ reply }),
      (error) => say({ refusal: error.message }),
    ),
  );
  say({ ready: true });
} catch (error) {
  say({ fault: (error as Error).message });
}
