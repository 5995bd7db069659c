import { useCallback, useRef, useState } from 'react';

/** `submit(work)` runs one piece of async work at a time. Its failure stays in `error`, for where no toast would show. */
export function useSubmit() {
  const [state, setState] = useState({ busy: false, error: null });
  const underWay = useRef(false);

  const submit = useCallback(async (work) => {
    if (underWay.current) return;
    underWay.current = true;
    setState({ busy: true, error: null });
    const error = await work().then(
      () => null,
      (failure) => failure,
    );
    underWay.current = false;
    setState({ busy: false, error });
  }, []);

  return { ...state, submit };
}
