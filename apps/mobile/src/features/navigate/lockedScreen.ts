import { onLockedFixes } from "@/platform/lockedFixes";

onLockedFixes(async (fixes) => (await import("./bundle")).hearLockedFixes(fixes));
