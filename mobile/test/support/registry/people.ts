jest.mock('expo-camera', () => ({
  CameraView: (props) => require('react').createElement('CameraView', { ...props, testID: 'camera-view' }),
}));

export function createPeopleTestServices() {
  return {
    linkSharing: { shareLink: async () => 'share-sheet' },
    qrScanner: { prepareScanner: async () => 'granted' },
  };
}
