// The watch companion's root. It imports single shared files, never an index of them, to leave the phone app out.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceLanguage } from '#src/shared/i18n/deviceLanguage.js';
import { startI18n } from '#src/shared/i18n/startI18n.js';
import { loadFonts } from '#src/shared/theme/fonts.js';
import { Navigation } from './Navigation.js';
import { Message } from './components/Message.js';
import { openLink } from './deviceLink.js';
import { useLink } from './hooks/useLink.js';
import { keepWatchOffline } from './offlineWatch';
import { watchStrings } from './strings.js';

const launch = Promise.all([startI18n(watchStrings), loadFonts()]).then(openLink);

// The choice is not saved as the device's: that one belongs to the phone app, which may share this browser.
function useAccountLanguage() {
  const { i18n } = useTranslation();
  const language = useLink('locale') ?? deviceLanguage();
  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);
}

function Opened() {
  useAccountLanguage();
  return <Navigation />;
}

function Failed() {
  const { t } = useTranslation();
  return <Message text={t('watch.cannotStart')} />;
}

export function App() {
  const [outcome, setOutcome] = useState(null);
  useEffect(() => {
    launch
      .then(
        () => setOutcome('opened'),
        () => setOutcome('failed'),
      )
      .then(keepWatchOffline);
  }, []);
  return outcome && (outcome === 'opened' ? <Opened /> : <Failed />);
}
