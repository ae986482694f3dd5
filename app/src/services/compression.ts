import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { checkVideoLength, checkVideoSize, fittedSize, jpegQuality } from '../utils/mediaLimits';

const videoEdge = 1280;

/** The compressor gives some paths without their scheme. */
const asUri = (path: string) => (path.startsWith('/') ? `file://${path}` : path);

/** Gives the address of an upright JPEG, from HEIC too. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Loading turns it upright, so these sizes can differ from the picker's.
  const upright = await context.renderAsync();
  const fitted = await context.resize(fittedSize(upright.width, upright.height)).renderAsync();
  const saved = await fitted.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  // A batch of full-size bitmaps would otherwise wait for the garbage collector.
  for (const held of [context, upright, fitted]) held.release();
  return saved.uri;
}

export async function compressVideo({ uri, duration }: ImagePickerAsset): Promise<{ uri: string; posterUri?: string }> {
  checkVideoLength((duration ?? 0) / 1000);
  const compressed = asUri(await Video.compress(uri, { maxSize: videoEdge }));
  checkVideoSize(new File(compressed).size);
  const poster = await createVideoThumbnail(compressed).catch(() => undefined);
  return { uri: compressed, posterUri: poster && asUri(poster.path) };
}
