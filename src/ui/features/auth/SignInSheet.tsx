import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionListener, useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { sessionStarted } from '@data/store/session';
import { selectSignInPrompt, signInDismissed } from '@data/store/signIn';
import { Button } from '@ui/shared/components/Button';
import { Sheet } from '@ui/shared/components/Sheet';
import { SignInForm } from '@ui/shared/signIn/SignInForm';
import { SignInHeading } from '@ui/shared/signIn/SignInHeading';

export function SignInSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const prompt = useStoreSelector(selectSignInPrompt);
  // The heading keeps its text while the sheet slides out.
  const [lastPrompt, setLastPrompt] = useState(prompt);
  if (prompt && prompt !== lastPrompt) setLastPrompt(prompt);
  // A dismissed sheet unmounts its form. The password is not kept.
  const [emailDraft, setEmailDraft] = useState('');
  useActionListener(sessionStarted, () => setEmailDraft(''));

  return (
    <Sheet isOpen={prompt !== null} onClose={() => dispatch(signInDismissed())}>
      <SignInForm
        heading={<SignInHeading pendingTargets={lastPrompt?.pendingTargets ?? []} />}
        defaultEmail={emailDraft}
        onEmailChange={setEmailDraft}
      />
      <Button variant="plain" label={t('auth.prompt.dismiss')} onPress={() => dispatch(signInDismissed())} />
    </Sheet>
  );
}
