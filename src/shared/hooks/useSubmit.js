import { useCallback, useState } from 'react';
import { useSingleRun } from './useSingleRun.js';

/** `submit(work)` runs one piece of async work at a time. Its failure stays in `error`, for where no toast would show. */
export function useSubmit() {
  const [state, setState] = useState({ busy: false, error: null });
  const once = useSingleRun();

  const submit = useCallback(
    (work) =>
      once(async () => {
        setState({ busy: true, error: null });
        const error = await work().then(
          () => null,
          (failure) => failure,
        );
        setState({ busy: false, error });
      }),
    [once],
  );

  return { ...state, submit };
}
