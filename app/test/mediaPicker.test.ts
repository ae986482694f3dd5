import * as Picker from 'expo-image-picker';
import { createVideoThumbnail } from 'react-native-compressor';
import { limits } from '@wedding/contract/limits';
import { pickFromGallery, prepareMedia, takeWithCamera } from '../src/services/mediaPicker';

const mockCompress = jest.fn<Promise<string>, unknown[]>();
const mockPhone = { upright: { width: 0, height: 0 }, videoBytes: 0, resize: jest.fn(), save: jest.fn() };

jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: class {
    size = mockPhone.videoBytes;
  },
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: (...given: unknown[]) => mockCompress(...given) },
  createVideoThumbnail: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockPhone.resize.mockReturnThis(),
      renderAsync: () => Promise.resolve({ ...mockPhone.upright, saveAsync: mockPhone.save, release() {} }),
      release() {},
    }),
  },
}));

const photo = { type: 'image', uri: 'file:///cache/IMG.heic', width: 4032, height: 3024 } as const;
const video = { type: 'video', uri: 'file:///cache/IMG.mov', width: 1920, height: 1080, duration: 60_200 } as const;
const permission = (granted: boolean) => ({ granted }) as Picker.PermissionResponse;

beforeEach(() => {
  jest.clearAllMocks();
  mockPhone.videoBytes = limits.videoBytes;
  mockPhone.save.mockResolvedValue({ uri: 'file:///cache/small.jpg' });
  mockCompress.mockResolvedValue('file:///cache/small.mp4');
  jest
    .mocked(createVideoThumbnail)
    .mockResolvedValue({ path: '/cache/poster.jpg', size: 1, mime: '', width: 1, height: 1 });
});

test('the gallery offers photos and videos up to the room left, and cancelling picks nothing', async () => {
  jest.mocked(Picker.launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFromGallery(['images', 'videos'], 17)).toEqual([]);
  expect(Picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit: 17,
  });
});

test('the camera opens only with permission, and stops recording at 60 seconds', async () => {
  jest.mocked(Picker.launchCameraAsync).mockResolvedValue({ canceled: false, assets: [video] });
  jest
    .mocked(Picker.requestCameraPermissionsAsync)
    .mockResolvedValueOnce(permission(false))
    .mockResolvedValue(permission(true));
  expect(await takeWithCamera('videos')).toBeNull();
  expect(await takeWithCamera('videos')).toEqual([video]);
  expect(jest.mocked(Picker.launchCameraAsync).mock.calls).toEqual([
    [{ mediaTypes: ['videos'], videoMaxDuration: 60 }],
  ]);
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo that is %j when upright becomes a JPEG of %j', async (upright, fitted) => {
  mockPhone.upright = upright;
  expect(await prepareMedia(photo)).toEqual({ kind: 'photo', uri: 'file:///cache/small.jpg' });
  expect(mockPhone.resize).toHaveBeenCalledWith(fitted);
  expect(mockPhone.save).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a video is compressed and gets a poster, and still goes if no poster can be made', async () => {
  const prepared = { kind: 'video', uri: 'file:///cache/small.mp4' };
  expect(await prepareMedia(video)).toEqual({ ...prepared, posterUri: 'file:///cache/poster.jpg' });
  expect(mockCompress).toHaveBeenCalledWith(video.uri, { maxSize: 1280 });
  jest.mocked(createVideoThumbnail).mockRejectedValue(new Error('No frame'));
  expect(await prepareMedia(video)).toEqual(prepared);
});

test('a video that is too long is refused before compression, and one too large after it', async () => {
  const refusal = (code: string, limit: number) => ({ reply: { code, limit } });
  await expect(prepareMedia({ ...video, duration: 61_000 })).rejects.toMatchObject(refusal('video_too_long', 60));
  expect(mockCompress).not.toHaveBeenCalled();
  mockPhone.videoBytes += 1;
  await expect(prepareMedia(video)).rejects.toMatchObject(refusal('video_too_large', 100));
});

test('what the phone cannot decode is refused in words', async () => {
  mockPhone.save.mockRejectedValue(new Error('Decoding failed'));
  await expect(prepareMedia(photo)).rejects.toMatchObject({ reply: { code: 'photo_unreadable' } });
});
