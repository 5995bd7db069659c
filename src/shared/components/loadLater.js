import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Waiting } from './Blank.js';
import { Button } from './Button.js';
import { Notice } from './Notice.js';

/**
 * Components whose code arrives on first use, or earlier through `load()`:
 * `loadLater(() => import('./Big.js')).later((module) => module.Big)`.
 * Unlike Suspense it shows a component the moment that it is there, and can try again after a failed fetch.
 * @template Module
 * @param {() => Promise<Module>} importModule
 */
export function loadLater(importModule) {
  let loaded;

  async function load() {
    loaded = await importModule();
    return loaded;
  }

  /** @param {(module: Module) => Function} pick */
  function later(pick, Placeholder = Waiting) {
    return function Later(props) {
      const { t } = useTranslation();
      const [state, setState] = useState({ module: loaded });
      useEffect(() => {
        if (state.module || state.failed) return;
        load().then(
          (module) => setState({ module }),
          () => setState({ failed: true }),
        );
      }, [state]);

      const Component = state.module && pick(state.module);
      if (Component) return <Component {...props} />;
      if (!state.failed) return <Placeholder />;
      return (
        <Notice tone="caution" text={t('errors.unreachable')}>
          <Button small kind="secondary" label={t('common.retry')} onPress={() => setState({})} />
        </Notice>
      );
    };
  }
  return { load, later };
}
