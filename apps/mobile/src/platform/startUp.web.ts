import * as z from "zod";

// The content security policy forbids eval, and zod would report a violation by probing for it.
z.config({ jitless: true });

// The service worker holds the app itself, so that any address reloads with no network.
// Browsers offer it on HTTPS and localhost only.
if (!__DEV__ && "serviceWorker" in navigator) {
  window.addEventListener("load", () => void navigator.serviceWorker.register("/sw.js"));
}
