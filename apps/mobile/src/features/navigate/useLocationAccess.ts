import { useCallback, useEffect, useState } from "react";
import { askPositionPermission, type PositionPermission, positionPermission } from "@/platform/position";
import { onWake } from "@/platform/wake";

export type LocationAccess = { permission: PositionPermission; ask(): void };

/** For screens that a person opens in order to be located: asks at once, and looks again after the settings. */
export function useLocationAccess(): LocationAccess {
  const [permission, setPermission] = useState<PositionPermission>("unasked");
  const ask = useCallback(() => void askPositionPermission().then(setPermission), []);
  useEffect(() => {
    ask();
    return onWake(
      () => void positionPermission().then((now) => setPermission((old) => (now === "unasked" ? old : now))),
    );
  }, [ask]);
  return { permission, ask };
}
