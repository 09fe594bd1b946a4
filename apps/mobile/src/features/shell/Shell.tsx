import { Stack } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { followBlocks } from "@/features/account/blocks";
import { syncCatalogue } from "@/features/catalogue/catalogue";
import { startQuietRefresh } from "@/features/conditions/quietRefresh";
import { tidyLibrary } from "@/features/library/downloads";
import { MapQuestion } from "@/features/library/MapQuestion";
import { useResumeNavigation } from "@/features/navigate/useResumeNavigation";
import { startOutbox } from "@/features/outbox/courier";
import { UnsignedQuestion } from "@/features/outbox/UnsignedQuestion";
import { renewWordsDaily } from "@/i18n/words";
import { onWake } from "@/platform/wake";
import { useChosenTheme } from "@/ui/theme";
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
  useEffect(startOutbox, []);
  useEffect(startQuietRefresh, []);
  useEffect(followBlocks, []);
  useEffect(renewWordsDaily, []);
  useResumeNavigation();
  // What shows while a screen loads, in place of the navigator's own light grey.
  const background = { backgroundColor: useChosenTheme().palette.background };
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false, contentStyle: background }} />
      <MapQuestion />
      <UnsignedQuestion />
      <SafetyNotice />
    </Providers>
  );
}
