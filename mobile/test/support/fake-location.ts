/** A `LocationSource` that a test drives. `promptResult` is the user's answer to the permission prompt. */
export function createFakeLocationSource(permission = 'always') {
  let listener;
  const source = {
    supportsBackground: true,
    permission,
    promptResult: 'while-using',
    mode: 'off',
    getPermission: async () => source.permission,
    async requestPermission() {
      if (source.permission === 'undetermined') source.permission = source.promptResult;
      return source.permission;
    },
    async setMode(mode) {
      source.mode = mode;
    },
    setListener(nextListener) {
      listener = nextListener;
    },
    /** Resolves when every consumer has handled `fixes`. `accuracyM` defaults to 5 and `time` to now. */
    async emitFixes(fixes) {
      await listener?.(fixes.map((fix) => ({ accuracyM: 5, time: Date.now(), ...fix })));
    },
  };
  return source;
}
