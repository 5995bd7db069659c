import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Waiting } from './Blank.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

// By loader, so that fetching a module once readies every component that comes from it.
const modules = new WeakMap();

/**
 * A component whose code arrives on first use: `loadLater(() => import('./Big.js'), 'Big')`.
 * Unlike Suspense it shows the component the moment that it is there, and can try again after a failed fetch.
 */
export function loadLater(load, exportName, Placeholder = Waiting) {
  const preload = async () => modules.set(load, await load()).get(load);

  function Later(props) {
    const { t } = useTranslation();
    const [state, setState] = useState({ module: modules.get(load) });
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
