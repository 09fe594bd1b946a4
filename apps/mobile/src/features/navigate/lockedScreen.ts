import { onLockedFixes } from "@/platform/lockedFixes";

onLockedFixes(async (fixes) => (await import("./guidance")).hearLockedFixes(fixes));
