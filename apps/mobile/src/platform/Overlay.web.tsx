import { type ReactElement, useEffect } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay.types";
import { raiseToasts } from "./toast.web";

export function Overlay({ label, onBack, children }: OverlayProps): ReactElement {
  useEffect(raiseToasts, []);
  return (
    <Modal transparent aria-label={label} onRequestClose={() => onBack?.()}>
      {children}
    </Modal>
  );
}
