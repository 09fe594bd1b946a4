import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

export type BoxProps = { children?: ReactNode; style?: StyleProp<ViewStyle> };
