import { join } from "node:path";
import { LRUCache } from "lru-cache";
import { Refusal } from "../http/refusal";
import type { Api, Services } from "../services";
import { glyphRoutes } from "./glyphRoutes";
import { createMaps } from "./maps";
import { packageRoutes } from "./packageRoutes";
import { SourceFailure } from "./sources/source";
import { tileRoutes } from "./tileRoutes";

export async function mapRoutes(app: Api, services: Services): Promise<void> {
  const { basemap, terrain, dataDir } = services.config;
  // One screen asks for dozens of tiles, and they all fail for the same reason.
  const logged = new LRUCache<string, true>({ max: 100, ttl: 60_000 });
  function warn(error: unknown): void {
    if (logged.has(String(error))) return;
    logged.set(String(error), true);
    app.log.warn({ err: error }, "map failed");
  }
  const maps = createMaps({ basemap, terrain, cacheDir: join(dataDir, "map-cache"), warn });
  app.addHook("onClose", maps.close);

  await app.register(async (scope: Api) => {
    scope.setErrorHandler((error) => {
      if (!(error instanceof SourceFailure)) throw error;
      warn(error);
      throw new Refusal(503, "unavailable", [{ key: "mapping.sourceDown" }], 10);
    });
    tileRoutes(scope, maps);
    packageRoutes(scope, maps, services);
    glyphRoutes(scope);
  });
}
