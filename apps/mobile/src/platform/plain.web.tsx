// The browser's own elements. Each of react-native-web's has a dozen hooks and a paint layer, and a list's row has thirty.
import type { CSSProperties, ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import type { BoxProps } from "./plain.types";

/** In react-native-web, `StyleSheet` is also the function that its own components get their CSS from. */
const toCss = StyleSheet as unknown as (styles: unknown[]) => [classes: string, inline?: CSSProperties];

export function Box({ children, style }: BoxProps): ReactElement {
  const [classes, inline] = toCss([styles.box, style]);
  return (
    <div className={classes} style={inline}>
      {children}
    </div>
  );
}

export function PlainText(props: TextProps): ReactElement {
  const { children, style, ...more } = props;
  if (typeof children !== "string" || Object.values(more).some((value) => value !== undefined))
    return <Text {...props} />;
  const [classes, inline] = toCss([styles.text, style]);
  return (
    <div dir="auto" className={classes} style={inline}>
      {children}
    </div>
  );
}

/** Where React Native's defaults differ from a browser's. */
const shared = { boxSizing: "border-box", borderStyle: "solid", borderWidth: 0 } as const;
const styles = StyleSheet.create({
  box: {
    ...shared,
    display: "flex",
    flexDirection: "column",
    flexShrink: 0,
    alignContent: "flex-start",
    minWidth: 0,
    minHeight: 0,
  },
  text: { ...shared, display: "inline", whiteSpace: "pre-wrap", wordWrap: "break-word" } as object,
});
