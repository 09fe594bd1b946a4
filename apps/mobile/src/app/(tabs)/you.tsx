import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/account/YouScreen")).YouScreen);
