import { useTranslation } from 'react-i18next';
import { localDay } from '#src/core/days.js';
import { isKnownMetric } from '#src/core/metrics.js';
import { Notice } from '#src/shared/components/index.js';
import { useFormat } from '#src/shared/hooks/index.js';

/** The last post as the server describes it, or the wait for the first. */
export function Arrival({ post }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!post) return <Notice icon="refresh" title={t('feed.waiting.title')} text={t('feed.waiting.text')} />;
  const when = t('today.detail.when', { date: format.day(localDay(post.at), 'weekday'), time: format.time(post.at) });
  // The server's reasons are written for the sender's log, and are shown as they stand there.
  if (post.refusal) return <Notice tone="bad" title={t('feed.refused', { when })} text={post.refusal} />;

  const names = post.kinds.map((kind) => (isKnownMetric(kind) ? format.name(kind) : t('today.detail.workouts')));
  const content = names.length > 0 ? format.list(names) : t(post.isTest ? 'feed.test' : 'feed.nothingUsed');
  return (
    <>
      <Notice tone="good" title={t('feed.arrived', { sender: post.sender, when })} text={content} />
      {post.skipped.length > 0 && <Notice tone="caution" title={t('feed.skipped')} text={post.skipped.join(' ')} />}
    </>
  );
}
