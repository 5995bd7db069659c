import { useRef, useState } from 'react';
import { useErrorText } from '../../../shared/hooks/index.js';

/** `capture(make)` hands the base64 that `make` resolves to, if any, to `onCapture`. A toast would lie under the sheet. */
export function useCapture(onCapture) {
  const errorText = useErrorText();
  const underWay = useRef(false);
  const [state, setState] = useState({ busy: false });

  async function capture(make) {
    if (underWay.current) return;
    underWay.current = true;
    setState({ busy: true });
    let failure;
    try {
      const base64 = await make();
      if (base64) await onCapture(base64);
    } catch (error) {
      failure = errorText(error.code === 'storage_failed' ? error : 'bad_media');
    }
    underWay.current = false;
    setState({ busy: false, failure });
  }
  return { capture, ...state };
}
