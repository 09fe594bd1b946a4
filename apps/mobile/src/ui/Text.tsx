import type { ReactElement } from "react";
import type { TextProps } from "react-native";
import { PlainText } from "@/platform/plain";
import { type TextVariant, useTheme } from "./theme";

export function Text({
  variant = "bodyMedium",
  style,
  ...props
}: TextProps & { variant?: TextVariant }): ReactElement {
  return <PlainText {...props} style={[useTheme().texts[variant], style]} />;
}
