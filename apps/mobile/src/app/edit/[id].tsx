import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/editor/EditorScreen")).EditorScreen);
