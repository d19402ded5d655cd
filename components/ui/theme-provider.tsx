import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { vars } from "nativewind";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { buildCssVariables } from "@/lib/theme/css-variables";
import { LARGE_TEXT_SCALE, PALETTES } from "@/lib/theme/tokens";
import { useIsModalOpen } from "./overlay-store";
import { buildPaperTheme } from "./paper-theme";
import { ThemeContext } from "./theme-context";

type ThemeProviderProps = {
  theme: keyof typeof PALETTES;
  largeText: boolean;
  /** Rendered above sheets and dialogs. */
  overlay: ReactNode;
  children: ReactNode;
};

/** Keeps the screen reader's focus inside an open sheet or dialog. */
function ModalBackground({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1" aria-hidden={useIsModalOpen()} collapsable={false}>
      {children}
    </View>
  );
}

export function ThemeProvider({
  theme,
  largeText,
  overlay,
  children,
}: ThemeProviderProps): ReactElement {
  const colors = PALETTES[theme];
  const textScale = largeText ? LARGE_TEXT_SCALE : 1;

  useEffect(() => {
    setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeContext value={{ colors, textScale }}>
      <StatusBar style={theme === "dark" ? "light" : "dark"} />
      <View className="flex-1 bg-background" style={vars(buildCssVariables(colors, textScale))}>
        <PaperProvider theme={buildPaperTheme(colors, theme === "dark", textScale)}>
          <ModalBackground>{children}</ModalBackground>
        </PaperProvider>
        {overlay}
      </View>
    </ThemeContext>
  );
}
