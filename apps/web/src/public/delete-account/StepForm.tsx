import type { ApiError } from '@league/api';
import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './delete-account.module.css';

interface StepFormProps {
  submitLabel: string;
  isDestructive?: boolean;
  isPending: boolean;
  error: ApiError | null;
  /** Shown under the submit button. */
  secondaryActions?: ReactNode;
  children: ReactNode;
  onSubmit(): void;
}

export function StepForm({
  submitLabel,
  isDestructive,
  isPending,
  error,
  secondaryActions,
  children,
  onSubmit,
}: StepFormProps): ReactNode {
  const { t } = useTranslation('errors');
  return (
    <form
      className={`card padded stack ${classes.form}`}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
      {error && (
        <p role="alert" className={classes.error}>
          {t(error.code)}
        </p>
      )}
      <button
        className={`button ${isDestructive ? classes.destructive : 'primary'}`}
        disabled={isPending}
        aria-busy={isPending}
      >
        {isPending && <LoaderCircle aria-hidden size={18} className={classes.spinner} />}
        {submitLabel}
      </button>
      {secondaryActions && <div className="buttons">{secondaryActions}</div>}
    </form>
  );
}
