import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { PaperProvider } from "react-native-paper";
import { queryClient } from "@/api/queryClient";
import { useWords } from "@/i18n/words";
import { describePage } from "@/platform/page";
import { Toaster } from "@/platform/toast";
import { useChosenTheme } from "@/ui/theme";

export function Providers({ children }: { children: ReactNode }): ReactElement {
  const theme = useChosenTheme();
  const { language } = useWords();
  useEffect(
    () => describePage({ language, dark: theme.dark, focusColour: theme.palette.primary }),
    [language, theme],
  );
  return (
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={theme}>
        <StatusBar style={theme.dark ? "light" : "dark"} />
        {children}
        <Toaster />
      </PaperProvider>
    </QueryClientProvider>
  );
}
