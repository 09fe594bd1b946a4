import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/navigate/bundle")).EmergencyScreen);
