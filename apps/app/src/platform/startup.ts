import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';

/** Whether the platform is ready for the first screen. */
export function useStartup(): boolean {
  const [isLoaded, error] = useFonts({
    plex400: IBMPlexSans_400Regular,
    plex500: IBMPlexSans_500Medium,
    plex600: IBMPlexSans_600SemiBold,
  });
  return isLoaded || error !== null;
}
