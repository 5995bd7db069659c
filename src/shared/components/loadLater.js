import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Waiting } from './Blank.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/**
 * A component whose code arrives on first use: `loadLater(() => import('./Big.js'), 'Big')`.
 * Unlike Suspense it shows the component the moment that it is there, and can try again after a failed fetch.
 */
export function loadLater(load, exportName, Placeholder = Waiting) {
  let loaded = null;
  const preload = async () => (loaded = await load());

  function Later(props) {
    const { t } = useTranslation();
    const [state, setState] = useState({ module: loaded });
    useEffect(() => {
      if (state.module || state.failed) return;
      preload().then(
        (module) => setState({ module }),
        () => setState({ failed: true }),
      );
    }, [state]);

    const Component = state.module?.[exportName];
    if (Component) return <Component {...props} />;
    if (!state.failed) return <Placeholder />;
    return (
      <Notice tone="caution" text={t('errors.unreachable')}>
        <Button small kind="secondary" label={t('common.retry')} onPress={() => setState({})} />
      </Notice>
    );
  }
  return Object.assign(Later, { preload });
}
