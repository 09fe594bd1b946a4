import { NavigationContext } from "expo-router/react-navigation";
import {
  createContext,
  type ReactElement,
  use,
  useCallback,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { Modal, Platform } from "react-native";
import { create } from "zustand";
import type { OverlayProps } from "./Overlay.types";
import { Toaster } from "./toast";

/** A modal that was unmounted reports no end to its closing, which with no animation takes a frame or two. */
const CLOSING_MS = 120;

const useQueue = create<symbol[]>(() => []);
const IsInsideOverlay = createContext(false);

/** Unlike the router's own hook, this one also works outside a navigator, where the crash screen is. */
function useIsScreenInFront(): boolean {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [screen?.addListener("focus", onChange), screen?.addListener("blur", onChange)];
      return () => {
        for (const stop of stops) stop?.();
      };
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, () => screen?.isFocused() ?? true);
}

function useTurn(isWanted: boolean): boolean {
  const [ticket, setTicket] = useState<symbol>();
  useLayoutEffect(() => {
    if (!isWanted) return;
    const own = Symbol();
    setTicket(own);
    useQueue.setState((queue) => [...queue, own], true);
    const leave = (): void => useQueue.setState((queue) => queue.filter((other) => other !== own), true);
    return () => {
      if (Platform.OS === "ios" && useQueue.getState()[0] === own) setTimeout(leave, CLOSING_MS);
      else leave();
    };
  }, [isWanted]);
  return useQueue(([first]) => isWanted && first !== undefined && first === ticket);
}

/**
 * Covers the app for as long as it is rendered. iOS never shows a modal that is presented while another is open
 * or closing, unless it is inside that one, so overlays wait their turn.
 */
export function Overlay({ label, onBack, children }: OverlayProps): ReactElement | null {
  const isInside = use(IsInsideOverlay);
  const hasTurn = useTurn(useIsScreenInFront() && !isInside);
  if (!hasTurn && !isInside) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={() => onBack?.()}
    >
      <IsInsideOverlay value>{children}</IsInsideOverlay>
      <Toaster />
    </Modal>
  );
}
