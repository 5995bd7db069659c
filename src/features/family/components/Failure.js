import { Notice } from '../../../shared/components/index.js';
import { useErrorText } from '../../../shared/hooks/index.js';

/** Why a call failed, if it did. */
export function Failure({ error, title }) {
  const errorText = useErrorText();
  return error ? <Notice tone="bad" title={title} text={errorText(error)} /> : null;
}
