import "expo";
import * as z from "zod";
import { registerServiceWorker } from "./appOffline.web";

// The content security policy forbids eval, and zod would report a violation by probing for it.
z.config({ jitless: true });

// It fetches the whole app, so the first rows get a head start. A failure is tried again at the first download.
window.addEventListener("load", () => setTimeout(() => registerServiceWorker().catch(() => {}), 1000));

// The build takes the code that deferred screens share out of the first visit. Expo's loader must then fetch it first.
const sharedCode = document.querySelector<HTMLMetaElement>("meta[name=shared-code]")?.content;
if (sharedCode) {
  const loader = globalThis as unknown as { __loadBundleAsync(path: string): Promise<void> };
  const load = loader.__loadBundleAsync;
  loader.__loadBundleAsync = (path) => load(sharedCode).then(() => load(path));
}
