import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ExportFile } from './types';

const APPLE_TYPES = { 'text/csv': 'public.comma-separated-values-text', 'image/png': 'public.png' };

const exportsFolder = () => new Directory(Paths.cache, 'exports');

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** The file stays until the next launch, as the receiving app may read it long after this ends. */
export async function shareFile({ name, mimeType, encoding, content }: ExportFile): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });
}

export async function removeOldExports(): Promise<void> {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
