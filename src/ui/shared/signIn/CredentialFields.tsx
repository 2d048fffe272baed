import { useState, type ComponentProps, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PASSWORD_LENGTH, type CredentialIssue } from '@domain/credentials';

import { IconButton } from '../components/IconButton';
import { TextField } from '../components/TextField';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: Path<Values>;
};

/** A text field bound to a form. Its validation message takes precedence over the `error` of a request. */
export function CredentialField<Values extends FieldValues>({
  control,
  name,
  error,
  onChangeText,
  ...inputProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const issue = fieldState.error?.message as CredentialIssue | undefined;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={text => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={issue ? t(`auth.errors.${issue}`, PASSWORD_LENGTH) : error}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <CredentialField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={`minlength: ${PASSWORD_LENGTH.min}; maxlength: ${PASSWORD_LENGTH.max};`}
      placeholder={isNew ? t('auth.passwordRule', PASSWORD_LENGTH) : undefined}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="textMuted"
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
