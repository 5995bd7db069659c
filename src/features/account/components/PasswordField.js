import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#src/core/records/limits.js';
import { Field, Icon, Touch } from '#src/shared/components/index.js';
import { colors, layout } from '#src/shared/theme/index.js';

const INTO_PADDING = { marginRight: -10 };

/** `isNew` marks a password that is being chosen, for the password manager and the hint. */
export function PasswordField({ isNew, ...field }) {
  const { t } = useTranslation();
  const [showing, setShowing] = useState(false);
  const toggle = (
    <Touch
      label={t(showing ? 'account.hidePassword' : 'account.showPassword')}
      style={[layout.centre, INTO_PADDING]}
      onPress={() => setShowing(!showing)}
    >
      <Icon name={showing ? 'eyeShut' : 'eye'} color={colors.soft} />
    </Touch>
  );
  return (
    <Field
      label={t('account.password')}
      hint={isNew && t('account.passwordHint', { min: LIMITS.passwordMin })}
      secureTextEntry={!showing}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      maxLength={LIMITS.passwordMax}
      trailing={toggle}
      {...field}
    />
  );
}
