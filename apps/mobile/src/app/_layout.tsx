export { CrashScreen as ErrorBoundary } from "@/features/shell/DeadEnds";
export { Shell as default } from "@/features/shell/Shell";
