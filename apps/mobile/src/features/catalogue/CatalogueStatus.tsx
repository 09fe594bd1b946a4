import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback } from "react";
import { StaleNotice } from "@/ui/Notice";
import { syncCatalogue, useCatalogue } from "./catalogue";

/** Refreshes the catalogue whenever its screen comes to the front, and says so when that fails. */
export function CatalogueStatus({ quiet }: { quiet?: boolean }): ReactElement | null {
  const { error, mark, syncing } = useCatalogue();
  useFocusEffect(useCallback(() => void syncCatalogue(), []));
  if (!error || quiet) return null;
  return (
    <StaleNotice
      error={error}
      updatedAt={mark?.syncedAt ?? null}
      retrying={syncing}
      onRetry={syncCatalogue}
    />
  );
}
