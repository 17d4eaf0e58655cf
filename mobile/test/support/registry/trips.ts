import { createFakeLocationSource } from '../fake-location';

export function createTripsTestServices() {
  return {
    location: createFakeLocationSource(),
    files: {
      pickFile: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => {}),
      saveMedia: jest.fn(async () => 'saved'),
      createTemporaryFile: ({ name }) => ({ uri: `file:///cache/${name}`, deleteFile() {} }),
    },
  };
}
