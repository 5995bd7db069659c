import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/index.js';

/** `{ t, format }`, as the wording functions take them. */
export const useWords = () => ({ t: useTranslation().t, format: useFormat() });
