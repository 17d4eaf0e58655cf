import { type ReactNode, useState } from 'react';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

export function SignInScreen(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />;
  return (
    <EmailStep initialEmail={email} onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })} />
  );
}
