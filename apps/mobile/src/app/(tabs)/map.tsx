import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/map/MapScreen")).MapScreen);
