import { router, usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { recentOuting } from "./outing";

/** Goes back to a navigation that the app was killed in, unless it was opened to follow a link. */
export function useResumeNavigation(): void {
  const [firstPath] = useState(usePathname());
  useEffect(() => {
    if (firstPath === "/" && recentOuting()?.running) router.push("/navigate");
  }, [firstPath]);
}
