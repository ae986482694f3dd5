import type { ImagePickerAsset } from 'expo-image-picker';
import { checkVideoLength, checkVideoSize, fittedSize, jpegQuality } from '../utils/mediaLimits';

const posterPatienceMs = 10_000;

// expo-image-manipulator resamples in JavaScript on the web, which blocks the page for each photo.
async function drawJpeg(source: CanvasImageSource, width: number, height: number): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), fittedSize(width, height));
  const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(source, 0, 0, canvas.width, canvas.height);
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', jpegQuality));
  if (!jpeg) throw new Error('The picture could not be encoded.');
  return URL.createObjectURL(jpeg);
}

/** A browser draws a photo upright by itself. */
export async function compressPhoto(uri: string): Promise<string> {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode();
  return drawJpeg(photo, photo.naturalWidth, photo.naturalHeight);
}

async function drawPoster(uri: string): Promise<string> {
  const video = Object.assign(document.createElement('video'), { muted: true, playsInline: true, preload: 'auto' });
  await new Promise((resolve, reject) => {
    // Safari has no frame to draw until it has sought one.
    video.onloadedmetadata = () => (video.currentTime = 0.1);
    video.onseeked = resolve;
    video.onerror = reject;
    setTimeout(reject, posterPatienceMs);
    video.src = uri;
  });
  return drawJpeg(video, video.videoWidth, video.videoHeight);
}

/** A browser sends the video as it is. One that it can't play goes without a poster, for the server to judge. */
export async function compressVideo({ uri, duration, fileSize }: ImagePickerAsset) {
  // In seconds here, and endless for a recording whose header has no length.
  if (duration && Number.isFinite(duration)) checkVideoLength(duration);
  checkVideoSize(fileSize ?? 0);
  return { uri, posterUri: await drawPoster(uri).catch(() => undefined) };
}
