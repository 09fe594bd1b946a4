import { render } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Providers } from "@/features/shell/Providers";

const phone = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

export const renderOnPhone = (element) =>
  render(
    <SafeAreaProvider initialMetrics={phone}>
      <Providers>{element}</Providers>
    </SafeAreaProvider>,
  );
