import { ImageManipulator } from 'expo-image-manipulator';

import { resizeToJpeg } from '@/platform/images/jpeg';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

it.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [800, 600, []],
])('bounds the longer side of a %i×%i image and releases its bitmaps', async (width, height, expectedResizeCalls) => {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async ({ format }) => ({ uri: `file:///result.${format}` }),
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  expect(await resizeToJpeg('file:///photo.heic', 2048)).toBe('file:///result.jpeg');
  expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
});
