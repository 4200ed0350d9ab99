import type { ApiError } from '@league/api';
import { useTranslation } from 'react-i18next';

/** The message for a failed sign-in request, or null while there is no error. */
export function useSignInError(error: ApiError | null): string | null {
  const { t } = useTranslation(['signIn', 'errors']);
  if (!error) return null;
  const isServerUnavailable = error.status === null || error.status >= 500;
  return isServerUnavailable ? t('unavailable') : t(`errors:${error.code}`);
}
