export function createAccountTestServices() {
  return {
    passkeys: {
      deviceName: 'Test phone',
      isSupported: () => true,
      createCredential: jest.fn(async () => ({ id: 'credential-id' })),
      getCredential: jest.fn(async () => ({ id: 'credential-id' })),
    },
  };
}
