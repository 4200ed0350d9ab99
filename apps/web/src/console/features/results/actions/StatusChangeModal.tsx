import { useStatusChangeSubmission, type StatusChangeForm } from '@league/api/react';
import { formatMatchName, formatSameDayOption } from '@league/locales';
import { Checkbox } from '@mantine/core';
import { Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { ReasonModal } from '../../../ui/ReasonModal';
import { ReopenNotice } from './ReopenNotice';

export function StatusChangeModal(props: StatusChangeForm): ReactNode {
  const { match, action, onClose } = props;
  const { t, i18n } = useTranslation('results');
  const submission = useStatusChangeSubmission(props);
  return (
    <ReasonModal
      title={t(`action.${action}`)}
      description={`${formatMatchName(i18n, match)}. ${t(`effect.${action}`)}`}
      submitLabel={t(`action.${action}`)}
      isDestructive={action === 'cancel'}
      mutation={submission}
      onSubmit={(reason) => submission.submit({ reason })}
      onClose={onClose}
    >
      {submission.shouldDiscardResult && (
        <Banner color="yellow" icon={Info}>
          {t('form.discardsResult')}
        </Banner>
      )}
      {action === 'postpone' && (
        <Checkbox
          label={formatSameDayOption(i18n, match)}
          description={t('form.sameDayHint')}
          checked={submission.includesSameDay}
          onChange={submission.toggleSameDay}
        />
      )}
      {action === 'remove_override' && match.status === 'confirmed' && <ReopenNotice />}
    </ReasonModal>
  );
}
