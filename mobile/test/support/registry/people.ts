export function createPeopleTestServices() {
  return {
    linkSharing: { shareLink: jest.fn(async () => 'share-sheet') },
    qrScanner: { prepareScanner: async () => 'granted' },
  };
}
