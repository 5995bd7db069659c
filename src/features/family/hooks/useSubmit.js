import { useState } from 'react';
import { useSingleRun } from '../../../shared/hooks/index.js';

/** `submit(work)` runs one server call at a time. Its failure stays in `error`, for a place where no toast would show. */
export function useSubmit() {
  const [state, setState] = useState({ busy: false, error: null });
  const once = useSingleRun();

  const submit = (work) =>
    once(async () => {
      setState({ busy: true, error: null });
      const error = await work().then(
        () => null,
        (failure) => failure,
      );
      setState({ busy: false, error });
    });

  return { ...state, submit };
}
