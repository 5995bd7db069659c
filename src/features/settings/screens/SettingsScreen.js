import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#src/core/languages.js';
import { ExportRow } from '#src/shared/components/ExportRow.js';
import { MedicalNotice, Row, Rows, Screen, Section } from '#src/shared/components/index.js';
import { useAccount, useFormat } from '#src/shared/hooks/index.js';
import { colors } from '#src/shared/theme/index.js';

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { account } = useAccount();
  const { units } = useFormat();
  const to = (screen) => ({ onPress: () => navigation.navigate(screen) });
  return (
    <Screen overline={t('common.appName')} title={t('common.tabs.settings')}>
      <Rows>
        <Row
          icon="person"
          accent={colors.brand}
          title={t('settings.account.title')}
          detail={account.email ?? t('account.strip.sample')}
          {...to('Account')}
        />
        <Row
          icon="family"
          accent={colors.brand}
          title={t('settings.sharing')}
          detail={t('settings.sharingDetail')}
          {...to('Sharing')}
        />
      </Rows>
      <Section title={t('settings.preferences')}>
        <Rows>
          <Row icon="target" title={t('settings.goals.title')} detail={t(`settings.units.${units}`)} {...to('Goals')} />
          <Row icon="globe" title={t('account.language')} value={LANGUAGES[i18n.language]} {...to('Language')} />
          <Row icon="bell" title={t('settings.notifications')} {...to('Reminders')} />
        </Rows>
      </Section>
      <Section title={t('settings.data')}>
        <Rows>
          <Row icon="star" title={t('outcomes.title')} detail={t('outcomes.subtitle')} {...to('Outcomes')} />
          <Row icon="watch" title={t('feed.title')} {...to('Feed')} />
          <Row icon="edit" title={t('data.entry.title')} {...to('DataEntry')} />
          <Row icon="file" title={t('data.import.title')} {...to('Import')} />
          <ExportRow />
          <Row icon="refresh" title={t('account.sync.title')} {...to('Sync')} />
          <Row icon="lock" title={t('settings.privacy.title')} {...to('Privacy')} />
        </Rows>
      </Section>
      <MedicalNotice />
    </Screen>
  );
}
