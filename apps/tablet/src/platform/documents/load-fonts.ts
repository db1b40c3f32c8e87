import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { toFontDataUrl, type DocumentFonts } from '@pergola/documents/fonts';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

async function readFont(fontModule: number): Promise<string> {
  const asset = await Asset.fromModule(fontModule).downloadAsync();
  return toFontDataUrl(await new File(asset.localUri ?? asset.uri).base64());
}

export async function loadFonts(): Promise<DocumentFonts> {
  const [regularUrl, boldUrl] = await Promise.all([readFont(Heebo_400Regular), readFont(Heebo_700Bold)]);
  return { regularUrl, boldUrl };
}
