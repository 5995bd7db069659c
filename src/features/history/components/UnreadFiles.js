import { useTranslation } from 'react-i18next';
import { Notice, Row, Section } from '#src/shared/components/index.js';
import { GrowingRows } from './GrowingRows.js';

const NOT_NEEDED = 'unused_table';

const baseName = (path) => path?.slice(path.lastIndexOf('/') + 1);

/** Names a file that cannot be read, and says what to do instead. */
export function FileProblem({ tone, problem: { file, code, params } }) {
  const { t } = useTranslation();
  const text = t([`history.errors.${code}`, 'history.errors.unreadable'], { replace: params });
  return <Notice tone={tone} title={baseName(file)} text={text} />;
}

/** The picked files that gave nothing. A maker's folder has many that nobody misses, so those come last. */
export function UnreadFiles({ unread }) {
  const { t } = useTranslation();
  if (unread.length === 0) return null;
  const ordered = [...unread].sort((a, b) => Number(a.code === NOT_NEEDED) - Number(b.code === NOT_NEEDED));
  const renderRow = ({ file, code, params }, index) => (
    <Row
      key={index}
      title={baseName(file)}
      detail={code === NOT_NEEDED ? t('data.import.notNeeded') : t(`history.errors.${code}`, { replace: params })}
    />
  );
  return (
    <Section title={t('data.import.unread', { amount: unread.length })}>
      <GrowingRows items={ordered} renderRow={renderRow} />
    </Section>
  );
}
