import { useRef, useState } from 'react';

/** `submit(work)` runs one server call at a time. Its failure stays in `error`, for a place where no toast would show. */
export function useSubmit() {
  const [state, setState] = useState({ busy: false, error: null });
  const running = useRef(false);

  async function submit(work) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await work().then(
      () => null,
      (failure) => failure,
    );
    running.current = false;
    setState({ busy: false, error });
  }

  return { ...state, submit };
}
