/** An image service and store held in memory. Every URI is a `data:` URL; `imageStore.uriByPath` holds the files. */
export function createMemoryImageServices() {
  const uriByPath = new Map<string, string>();
  function listPaths(directory) {
    return [...uriByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
  return {
    images: {
      pickImages: async () => [],
      captureImages: async () => undefined,
      resizeToJpeg: async (uri) => uri,
      appendJpeg: async (form, uri) =>
        form.append('file', new Blob([Buffer.from(uri.split(',')[1], 'base64')]), 'photo.jpg'),
    },
    imageStore: {
      uriByPath,
      writeImage: async (path, source) =>
        void uriByPath.set(path, typeof source === 'string' ? source : encodeDataUrl(source)),
      getImageUri: async (path) => uriByPath.get(path),
      listNames: async (directory) => [
        ...new Set(listPaths(directory).map((path) => path.slice(directory.length + 1).split('/')[0])),
      ],
      deleteImage: async (path) => void uriByPath.delete(path),
      deleteDirectory: async (directory) => listPaths(directory).forEach((path) => uriByPath.delete(path)),
    },
  };
}

export function encodeDataUrl(bytes) {
  return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
}
