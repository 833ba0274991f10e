import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_500Medium } from '@expo-google-fonts/fira-sans/500Medium';
import { FiraSans_700Bold } from '@expo-google-fonts/fira-sans/700Bold';
import { useFonts } from 'expo-font';

export const FONT_FAMILIES = {
  regular: 'FiraSans_400Regular',
  medium: 'FiraSans_500Medium',
  bold: 'FiraSans_700Bold',
} as const;

/** Returns whether loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ FiraSans_400Regular, FiraSans_500Medium, FiraSans_700Bold });
  return isLoaded || error !== null;
}
