import type { ReactNode } from "react";

export type OverlayProps = {
  label: string;
  /** Android's back button, or Escape. Left out, they do nothing. */
  onBack?(): void;
  children: ReactNode;
};
