import { REPORT_REASONS, reportPostEndpoint, type ReportReason } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, OptionRow, Text } from '../../../ui';

interface ReportFormProps {
  postId: string;
  onReported(): void;
}

export function ReportForm({ postId, onReported }: ReportFormProps): ReactNode {
  const { t } = useTranslation('community');
  const [reason, setReason] = useState<ReportReason>();
  const reportPost = useApiMutation(reportPostEndpoint, { onSuccess: onReported });
  return (
    <>
      <Text color="textMuted">{t('menu.reportMessage')}</Text>
      <Column role="radiogroup">
        {REPORT_REASONS.map((option) => (
          <OptionRow
            key={option}
            role="radio"
            title={t(`reasons.${option}`)}
            isChecked={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Column>
      <ErrorBanner error={reportPost.error} />
      <Button
        label={t('menu.sendReport')}
        disabled={!reason}
        isLoading={reportPost.isPending}
        onPress={() => reason && reportPost.mutate({ params: { id: postId }, body: { reason } })}
      />
    </>
  );
}
