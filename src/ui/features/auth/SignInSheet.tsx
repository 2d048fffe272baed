import { useState, type ReactElement } from 'react';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSignInPrompt, signInDismissed } from '@data/store/signIn';
import { Sheet } from '@ui/shared/components/Sheet';
import { SignInForm } from '@ui/shared/signIn/SignInForm';
import { SignInHeading } from '@ui/shared/signIn/SignInHeading';

export function SignInSheet(): ReactElement {
  const dispatch = useStoreDispatch();
  const prompt = useStoreSelector(selectSignInPrompt);
  // The heading keeps its text while the sheet slides out.
  const [lastPrompt, setLastPrompt] = useState(prompt);
  if (prompt && prompt !== lastPrompt) setLastPrompt(prompt);

  return (
    <Sheet isOpen={prompt !== null} onClose={() => dispatch(signInDismissed())}>
      <SignInForm heading={<SignInHeading pendingTarget={lastPrompt?.pendingTarget ?? null} />} />
    </Sheet>
  );
}
