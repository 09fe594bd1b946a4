import { router, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { recentOuting } from "./outing";

/** Goes back to a navigation that the app was killed in, unless it was opened to follow a link. */
export function useResumeNavigation(): void {
  const pathname = usePathname();
  // On Android the first render is always at "/": the router learns of a link as it draws that screen.
  const [step, setStep] = useState<"drawing" | "drawn" | "done">("drawing");
  useEffect(() => {
    if (step === "done") return;
    setStep(step === "drawing" ? "drawn" : "done");
    if (step === "drawn" && pathname === "/" && recentOuting()?.running) router.push("/navigate");
  }, [step, pathname]);
}
