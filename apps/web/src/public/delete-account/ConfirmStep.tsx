import { createApiClient, deleteAccountEndpoint, type ApiError } from '@league/api';
import { useMutation } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { DeletionSummary } from './DeletionSummary';
import type { SignInResult } from './SignInSteps';
import { StepForm } from './StepForm';

interface ConfirmStepProps {
  session: SignInResult;
  onRestart(): void;
}

/** The token is never refreshed, so a page that is left open stops being able to delete. */
async function requestDeletion(accessToken: string): Promise<void> {
  const credentials = {
    getAccessToken: () => accessToken,
    refreshAccessToken: () => Promise.resolve(),
  };
  await createApiClient({ baseUrl: location.origin, credentials }).request(
    deleteAccountEndpoint,
    {},
  );
}

export function ConfirmStep({ session, onRestart }: ConfirmStepProps): ReactNode {
  const { t } = useTranslation(['accountDeletion', 'common']);
  const deletion = useMutation<unknown, ApiError, string>({ mutationFn: requestDeletion });
  const errorCode = deletion.error?.code;

  if (deletion.isSuccess) {
    return (
      <div role="status" className="card">
        <EmptyState icon={Check} title={t('doneTitle')} message={t('doneMessage')} />
      </div>
    );
  }
  return (
    <>
      <StepForm
        submitLabel={t('submit')}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        onSubmit={() => deletion.mutate(session.accessToken)}
        secondaryActions={
          <>
            {errorCode === 'last_organizer' && (
              <a className="button" href="/console">
                {t('openConsole')}
              </a>
            )}
            <button type="button" className="button" onClick={onRestart}>
              {t(errorCode === 'unauthenticated' ? 'startAgain' : 'common:cancel')}
            </button>
          </>
        }
      >
        <h2>{t('confirmTitle')}</h2>
        <p>{t('introduction', { email: session.user.email })}</p>
      </StepForm>
      <DeletionSummary />
    </>
  );
}
