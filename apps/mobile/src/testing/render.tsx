import { configure, render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { queryClient } from "@/api/queryClient";
import { Providers } from "@/features/shell/Providers";

const phone = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

// A cached reply holds a timer of minutes, for which Jest would wait.
queryClient.setQueryDefaults([], { gcTime: Number.POSITIVE_INFINITY });

// The first render of a screen loads its code, which takes more than the default second on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

export const renderOnPhone = (element) =>
  render(
    <SafeAreaProvider initialMetrics={phone}>
      <Providers>{element}</Providers>
    </SafeAreaProvider>,
  );
