import { deferred } from "@/ui/deferred";

export default deferred(async () => (await import("@/features/legal/LegalScreen")).TermsScreen);
