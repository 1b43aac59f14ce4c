import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';

export const TYPEFACES = {
  PlexRegular: IBMPlexSans_400Regular,
  PlexSemiBold: IBMPlexSans_600SemiBold,
};
