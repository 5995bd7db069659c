import { useCallback, useRef, useState } from 'react';

/** `run(work)` drops a call while an earlier one is at work, so a slow save happens once. */
export function useSingleRun() {
  const underWay = useRef(false);
  return useCallback(async (work) => {
    if (underWay.current) return;
    underWay.current = true;
    await work().finally(() => (underWay.current = false));
  }, []);
}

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
