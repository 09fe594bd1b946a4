import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { OverlayProps } from "./Overlay.types";

export function Overlay({ label, onBack, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={() => onBack?.()}>
      {children}
    </Modal>
  );
}
