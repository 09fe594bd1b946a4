import { useRef, useState } from "react";
import { type GestureResponderHandlers, PanResponder, type ViewStyle } from "react-native";

/** In a browser, keeps a drag from scrolling the page or selecting text. Phones ignore it. */
export const dragSurface = { touchAction: "none", userSelect: "none", cursor: "pointer" } as ViewStyle;

/** `moveY` is where the finger is on the screen, once it has moved. */
export type Travel = { dx: number; dy: number; moveY?: number };

/** Handlers for a view that is dragged. A drag that the system takes over ends where it began. */
export function useDrag(onDrag: (travel: Travel, isDropped: boolean) => void): GestureResponderHandlers {
  const latest = useRef(onDrag);
  latest.current = onDrag;
  const [responder] = useState(() =>
    PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => latest.current({ dx: 0, dy: 0 }, false),
      onPanResponderMove: (_event, travel) => latest.current(travel, false),
      onPanResponderRelease: (_event, travel) => latest.current(travel, true),
      onPanResponderTerminate: () => latest.current({ dx: 0, dy: 0 }, true),
    }),
  );
  return responder.panHandlers;
}
