import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { Providers } from "./Providers";
import { SafetyNotice } from "./SafetyNotice";

export function Shell(): ReactElement {
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }} />
      <SafetyNotice />
    </Providers>
  );
}
