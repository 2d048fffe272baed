import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { requestMagicLink, signInWithPassword } from '@data/account/signIn';
import { useDataLayer } from '@data/dataContext';
import type { MagicLinkRequest, SignInIntent } from '@data/store/signIn';
import { emailSchema, enteredPasswordSchema, newPasswordSchema } from '@domain/credentials';

import { useLanguage } from '../i18n/useLanguage';

type Credentials = { email: string; password: string };

const SCHEMAS = {
  'sign-in': z.object({ email: emailSchema, password: enteredPasswordSchema }),
  'sign-up': z.object({ email: emailSchema, password: newPasswordSchema }),
};

type SignInFormState = {
  control: Control<Credentials>;
  intent: SignInIntent;
  pendingRequest: 'password' | 'link' | null;
  error: Error | null;
  isLinkSent: boolean;
  changeIntent: (intent: SignInIntent) => void;
  clearErrors: (field: keyof Credentials) => void;
  focusPassword: () => void;
  submitPassword: () => void;
  requestLink: (intent: MagicLinkRequest['intent']) => void;
  returnToForm: () => void;
};

export function useSignInForm(defaultEmail: string): SignInFormState {
  const dataLayer = useDataLayer();
  const language = useLanguage();
  const navigation = useNavigation();
  const [intent, setIntent] = useState<SignInIntent>('sign-in');
  const form = useForm<Credentials>({
    defaultValues: { email: defaultEmail, password: '' },
    resolver: zodResolver(SCHEMAS[intent]),
    reValidateMode: 'onSubmit',
  });

  const passwordRequest = useMutation({
    mutationFn: (credentials: Credentials) => signInWithPassword(dataLayer, intent, credentials, language),
    onSuccess({ shouldPickTeams }) {
      if (shouldPickTeams) navigation.navigate('Onboarding');
    },
  });
  const linkRequest = useMutation({
    mutationFn: (request: Pick<MagicLinkRequest, 'email' | 'intent'>) =>
      requestMagicLink(dataLayer, request, language),
    onSuccess: () => Keyboard.dismiss(),
  });
  const pendingRequest =
    (passwordRequest.isPending && 'password') || (linkRequest.isPending && 'link') || null;

  function clearErrors(field?: keyof Credentials): void {
    form.clearErrors(field);
    if (passwordRequest.isError) passwordRequest.reset();
    if (linkRequest.isError) linkRequest.reset();
  }

  function submitPassword(): void {
    if (pendingRequest) return;
    clearErrors();
    void form.handleSubmit(credentials => passwordRequest.mutate(credentials))();
  }

  async function requestLink(linkIntent: MagicLinkRequest['intent']): Promise<void> {
    clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid)
      linkRequest.mutate({ email: emailSchema.parse(form.getValues('email')), intent: linkIntent });
  }

  return {
    control: form.control,
    intent,
    pendingRequest,
    error: passwordRequest.error ?? linkRequest.error,
    isLinkSent: linkRequest.isSuccess,
    changeIntent(nextIntent) {
      clearErrors();
      setIntent(nextIntent);
    },
    clearErrors,
    focusPassword: () => form.setFocus('password'),
    submitPassword,
    requestLink,
    returnToForm: linkRequest.reset,
  };
}
