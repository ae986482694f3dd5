import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type MediaType,
} from 'expo-image-picker';
import { limits } from '@wedding/contract/limits';
import type { MediaKind } from '@wedding/contract/rules/media';
import { isRefusal } from '../api/failure';
import type { PreparedMedia } from '../store/uploads';
import { refusalOf } from '../utils/mediaLimits';
import { compressPhoto, compressVideo } from './compression';

export type PickedMedia = ImagePickerAsset;

/** The system's own picker, which needs no permission. A browser ignores `most`. */
export async function pickFromGallery(mediaTypes: MediaType[], most: number): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes,
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  });
  return assets ?? [];
}

/** Android's camera takes one kind at a time. Null when the permission is refused. */
export async function takeWithCamera(mediaType: MediaType): Promise<PickedMedia[] | null> {
  if (!(await requestCameraPermissionsAsync()).granted) return null;
  const { assets } = await launchCameraAsync({ mediaTypes: [mediaType], videoMaxDuration: limits.videoSeconds });
  return assets ?? [];
}

export const kindOf = ({ type }: PickedMedia): MediaKind => (type === 'video' ? 'video' : 'photo');

/** Compresses it, or throws the refusal that says why it can't be shared. */
export async function prepareMedia(picked: PickedMedia): Promise<PreparedMedia> {
  const kind = kindOf(picked);
  try {
    return kind === 'video'
      ? { kind, ...(await compressVideo(picked)) }
      : { kind, uri: await compressPhoto(picked.uri) };
  } catch (error) {
    throw isRefusal(error) ? error : refusalOf(`${kind}_unreadable`);
  }
}
