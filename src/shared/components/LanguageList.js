import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#src/core/languages.js';
import { RadioRow, Rows } from './Rows.js';

export function LanguageList({ onChoose }) {
  const { t, i18n } = useTranslation();
  return (
    <Rows role="radiogroup" aria-label={t('account.language')}>
      {Object.entries(LANGUAGES).map(([code, name]) => (
        <RadioRow key={code} title={name} chosen={code === i18n.language} onPress={() => onChoose(code)} />
      ))}
    </Rows>
  );
}
