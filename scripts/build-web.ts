import { once } from "node:events";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";
import { generateSW } from "workbox-build";
import { expo } from "./expo";
import { copyMapWorker } from "./map-worker";

const OUT = resolve("dist/web");
const VIEWED_TILES = 1000;

/** The first step of every address that the app, not the API, answers. */
async function appRoutes(): Promise<string[]> {
  const entries = await Promise.all(
    ["", "(tabs)"].map((group) => readdir(join("apps/mobile/src/app", group))),
  );
  return entries.flat().flatMap((entry) => entry.match(/^[a-z][a-z-]*/) ?? []);
}

async function writeServiceWorker(): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: OUT,
    globPatterns: ["**/*"],
    globIgnores: ["metadata.json"],
    swDest: join(OUT, "sw.js"),
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [new RegExp(`^/(${(await appRoutes()).join("|")})?([/?]|$)`)],
    // Tiles that were viewed stay at hand offline. Beyond the bound, the least recently used go.
    runtimeCaching: [
      {
        urlPattern: ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith("/tiles/"),
        handler: "StaleWhileRevalidate",
        options: {
          cacheName: "viewed-tiles",
          cacheableResponse: { statuses: [200, 204] },
          expiration: { maxEntries: VIEWED_TILES, purgeOnQuotaError: true },
          // The page cannot cancel these requests, and six that hang would take all of its connections.
          plugins: [
            {
              requestWillFetch: async ({ request }) =>
                new Request(request, { signal: AbortSignal.timeout(20_000) }),
            },
          ],
        },
      },
    ],
    // A new version waits until the old one's tabs are closed: they may still need its deferred code.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  // Workbox only warns of a file that it left out, and the app would then fail offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** Expo loads the code that deferred screens share with the page. The app fetches it with the first of them instead. */
async function deferSharedCode(): Promise<void> {
  const page = join(OUT, "index.html");
  const html = await readFile(page, "utf8");
  await writeFile(
    page,
    html.replace(
      /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/,
      '<meta name="shared-code" content="$1">',
    ),
  );
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: process.env.QUICK_BUILD ? 4 : 11 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
}

export async function buildWeb(): Promise<void> {
  await rm(OUT, { recursive: true, force: true });
  const [code] = await once(expo(["export", "--platform", "web", "--output-dir", OUT]), "exit");
  if (code !== 0) throw new Error("The web app failed to build");
  await copyMapWorker(OUT);
  await deferSharedCode();
  await writeServiceWorker();
  const files = await readdir(OUT, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(m?js|css|html|pbf)$/.test(file)).map((file) => precompress(join(OUT, file))),
  );
}
