import type { ComponentType } from "react";
import { Text, type TextProps, View } from "react-native";
import type { BoxProps } from "./plain.types";

/** A view that only lays out and colours. Nothing in it may be placed absolutely against it. */
export const Box: ComponentType<BoxProps> = View;

/** Give it its whole font: words alone take nothing from a text around them. */
export const PlainText: ComponentType<TextProps> = Text;
