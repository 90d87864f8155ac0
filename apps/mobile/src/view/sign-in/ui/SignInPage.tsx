import { useState, type ReactNode } from 'react';
import type { SentCode } from '../model/useCodeRequest';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInPage(): ReactNode {
  const [emailText, setEmailText] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  if (!sentCode)
    return <EmailStep emailText={emailText} onChangeText={setEmailText} onSent={setSentCode} />;
  return (
    <CodeStep sentCode={sentCode} onSent={setSentCode} onChangeEmail={() => setSentCode(null)} />
  );
}
