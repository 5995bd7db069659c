import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DAY_MS, localDay } from '#src/core/days.js';
import { useFormat, useSetting, useToday } from '../hooks/index.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

const SILENT_AFTER_MS = 2 * DAY_MS;

const hasStopped = ({ since, lastPostAt = since, keyEnded }) =>
  keyEnded || Date.now() - Date.parse(lastPostAt) >= SILENT_AFTER_MS;

/** The `feed` setting if the phone is connected but its posts have stopped, else null. */
export function useSilentFeed() {
  const feed = useSetting('feed');
  // A screen that is left open asks again each day.
  useToday();
  return feed && hasStopped(feed) ? feed : null;
}

export function FeedSilence({ feed: { since, lastPostAt = since, keyEnded } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Notice
      tone="caution"
      title={t('feed.silent.title', { date: format.day(localDay(lastPostAt)) })}
      text={t(keyEnded ? 'feed.keyEnded' : 'feed.silent.text')}
    >
      <Button small kind="secondary" label={t('feed.silent.action')} onPress={() => navigation.navigate('Feed')} />
    </Notice>
  );
}
