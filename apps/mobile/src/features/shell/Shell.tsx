import { Stack } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { syncCatalogue } from "@/features/catalogue/catalogue";
import { tidyLibrary } from "@/features/library/downloads";
import { MapQuestion } from "@/features/library/MapQuestion";
import { onWake } from "@/platform/wake";
import { Providers } from "./Providers";
import { SafetyNotice } from "./SafetyNotice";

/** What goes on whichever screen is open. Returns the way to stop it. */
function startBackgroundWork(): () => void {
  void tidyLibrary();
  void syncCatalogue();
  return onWake(syncCatalogue);
}

export function Shell(): ReactElement {
  useEffect(startBackgroundWork, []);
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }} />
      <MapQuestion />
      <SafetyNotice />
    </Providers>
  );
}
