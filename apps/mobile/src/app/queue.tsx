import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/moderation/QueueScreen")).QueueScreen);
