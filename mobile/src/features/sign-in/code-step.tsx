import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import { hasErrorCode } from '@/api/client';
import { describeError } from '@/api/error-messages';
import { requestSignInCode, verifySignInCode } from '@/api/sign-in';
import { useSessionController } from '@/auth/hooks';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Row } from '@/components/stack';
import { ErrorNotice } from '@/components/states';
import { useAsyncAction } from '@/components/use-async-action';
import { useServices } from '@/platform/services';

import { DigitBoxes } from './digit-boxes';
import { SignInFrame } from './sign-in-frame';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactNode {
  const { serverOrigin } = useServices();
  const session = useSessionController();
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const verification = useAsyncAction(async (enteredCode: string) =>
    session.startSession(await verifySignInCode(serverOrigin, email, enteredCode)),
  );
  const codeRequest = useAsyncAction(async () => {
    await requestSignInCode(serverOrigin, email);
    changeCode('');
    setIsResent(true);
  });
  const isCodeRejected = hasErrorCode(verification.error, 'code_invalid', 'code_expired');

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    setIsResent(false);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) void verification.runAction(nextCode);
    else verification.clearError();
  }

  return (
    <SignInFrame
      title="Check your e-mail"
      message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <DigitBoxes
        value={code}
        onChange={changeCode}
        errorMessage={isCodeRejected ? describeError(verification.error) : undefined}
      />
      {!isCodeRejected && <ErrorNotice error={verification.error} onRetry={() => verification.runAction(code)} />}
      <ErrorNotice error={codeRequest.error} />
      {isResent && <Notice tone="primary" icon="mail" message="A new code is on its way." />}
      <Button
        label="Sign in"
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={verification.isPending}
        onPress={() => verification.runAction(code)}
      />
      <Row canWrap style={{ justifyContent: 'space-between' }}>
        <Button label="Change e-mail" variant="text" onPress={onChangeEmail} />
        <Button label="Send a new code" variant="text" isBusy={codeRequest.isPending} onPress={codeRequest.runAction} />
      </Row>
    </SignInFrame>
  );
}
