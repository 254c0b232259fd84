import { Archivo_400Regular } from "@expo-google-fonts/archivo/400Regular";
import { Archivo_600SemiBold } from "@expo-google-fonts/archivo/600SemiBold";
import { Archivo_700Bold } from "@expo-google-fonts/archivo/700Bold";
import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_600SemiBold } from "@expo-google-fonts/ibm-plex-mono/600SemiBold";
import Feather from "@expo/vector-icons/Feather";

/** Imported face by face: a family's index would bundle all of its files. */
export const FONTS = {
  Archivo_400Regular,
  Archivo_600SemiBold,
  Archivo_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
  ...Feather.font,
};
