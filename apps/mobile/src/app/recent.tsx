import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/recent/RecentScreen")).RecentScreen);
