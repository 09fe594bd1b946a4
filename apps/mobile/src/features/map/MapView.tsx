import { Component, memo, type ReactElement, type ReactNode, useState } from "react";
import { deferred } from "@/ui/deferred";
import { CoordinateList } from "./CoordinateList";
import type { MapViewProps } from "./props";
import { useOwnPosition } from "./useOwnPosition";

// The one import of MapLibre and the style, so that the web fetches them with the first map and not before.
const LiveMap = deferred(async () => (await import("./LiveMap")).LiveMap);

/** The map, or the list of its places when it cannot be drawn. It fills its parent. */
export const MapView = memo(function MapView(props: MapViewProps): ReactElement {
  const own = useOwnPosition(props.fix);
  const [hasFailed, setFailed] = useState(false);
  const fail = (): void => setFailed(true);
  if (hasFailed) return <CoordinateList {...props} own={own} />;
  return (
    <Boundary onError={fail}>
      <LiveMap {...props} own={own} onFail={fail} />
    </Boundary>
  );
});

class Boundary extends Component<{ onError(): void; children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
