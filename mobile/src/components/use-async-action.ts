import { useState } from 'react';

interface AsyncActionState {
  isPending: boolean;
  error?: unknown;
}

interface AsyncAction<Parameters extends unknown[]> extends AsyncActionState {
  /** Never rejects: a failure becomes `error`. */
  runAction(...parameters: Parameters): Promise<void>;
  clearError(): void;
}

/** Tracks an action that is no API mutation of an account: signing in, or a call to the device. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const [state, setState] = useState<AsyncActionState>({ isPending: false });
  return {
    ...state,
    runAction(...parameters) {
      setState({ isPending: true });
      return action(...parameters).then(
        () => setState({ isPending: false }),
        (error: unknown) => setState({ isPending: false, error }),
      );
    },
    clearError: () => setState(({ isPending }) => ({ isPending })),
  };
}
