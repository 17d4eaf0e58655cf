interface PendingCall<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

interface BatcherOptions {
  maxBatchSize?: number;
  concurrency?: number;
}

/**
 * Groups concurrent calls into one `executeBatch`, which returns one output per input, in order.
 * A call joins only a batch that starts after it, so it observes everything committed before the call.
 */
export function createBatcher<Input, Output>(
  executeBatch: (inputs: Input[]) => Promise<Output[]>,
  { maxBatchSize = 200, concurrency = 2 }: BatcherOptions = {},
): (input: Input) => Promise<Output> {
  const pendingCalls: PendingCall<Input, Output>[] = [];
  let runningCount = 0;

  async function drainCalls(): Promise<void> {
    while (pendingCalls.length > 0) {
      const calls = pendingCalls.splice(0, maxBatchSize);
      try {
        const outputs = await executeBatch(calls.map(({ input }) => input));
        calls.forEach((call, index) => call.resolve(outputs[index] as Output));
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    runningCount -= 1;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      pendingCalls.push({ input, resolve, reject });
      if (runningCount < concurrency) {
        runningCount += 1;
        setImmediate(drainCalls);
      }
    });
}
