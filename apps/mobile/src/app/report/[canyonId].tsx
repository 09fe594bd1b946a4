import { deferred } from "@/ui/deferred";

export default deferred(
  async () => (await import("@/features/conditions/form/ReportFormScreen")).ReportFormScreen,
);
