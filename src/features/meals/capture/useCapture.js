import { useErrorText, useSubmit } from '#src/shared/hooks/index.js';

/** `capture(make)` hands the base64 that `make` resolves to, if any, to `onCapture`. */
export function useCapture(onCapture) {
  const errorText = useErrorText();
  const { busy, error, submit } = useSubmit();
  const capture = (make) => submit(() => make().then((base64) => base64 && onCapture(base64)));
  return { capture, busy, failure: error && errorText(error.code === 'storage_failed' ? error : 'bad_media') };
}
