import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import palette from '../../constants/palette.json';
import { ColorsContext } from '../../hooks/useColors';
import { FeedbackProvider } from './FeedbackProvider';

/** What every screen stands in, in the app and in the panel: the colours, toasts and dialogs. */
export function Shell({ children }: { children: ReactNode }): ReactNode {
  const [colors, theme] =
    useColorScheme() === 'dark' ? [palette.dark, DarkTheme] : [palette.light, DefaultTheme];
  const { brand, page, card, ink, line } = colors;
  return (
    <ThemeProvider
      value={{
        ...theme,
        colors: {
          ...theme.colors,
          primary: brand,
          background: page,
          card,
          text: ink,
          border: line,
        },
      }}
    >
      <ColorsContext value={colors}>
        <FeedbackProvider>{children}</FeedbackProvider>
      </ColorsContext>
    </ThemeProvider>
  );
}
