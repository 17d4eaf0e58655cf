import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { FieldError } from '@/components/form-field';
import { Row } from '@/components/stack';

/** One button per key of `actions`. A failure shows its technical message. */
export function ToolbarActions({ actions }: { actions: Record<string, () => Promise<unknown>> }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();

  function runAction(action: () => Promise<unknown>): void {
    setErrorMessage(undefined);
    action().catch((error: Error) => setErrorMessage(error.message));
  }

  return (
    <>
      <Row gap={8} canWrap>
        {Object.entries(actions).map(([label, action]) => (
          <Button key={label} label={label} variant="outlined" size="compact" onPress={() => runAction(action)} />
        ))}
      </Row>
      <FieldError message={errorMessage} />
    </>
  );
}
