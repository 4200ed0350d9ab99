import { listRefereeOptionsEndpoint, setMatchRefereeEndpoint } from '@league/api';
import { useApiMutation, useApiQuery, type OrganizerForm } from '@league/api/react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, ErrorBanner, SkeletonRows, Text } from '../../../ui';
import { OptionRow } from '../OptionRow';
import { FormSheet } from './FormSheet';

export function RefereeSheet({
  match,
  onSaved,
  onClose,
}: Omit<OrganizerForm, 'action'>): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const params = { id: match.id };
  const query = useApiQuery(listRefereeOptionsEndpoint, { params });
  const mutation = useApiMutation(setMatchRefereeEndpoint, { onSuccess: onSaved });
  const assignedId = match.referee?.id ?? null;
  const [refereeId, setRefereeId] = useState(assignedId);
  const referees = query.data?.referees;

  return (
    <FormSheet
      title={t('action.replace_referee')}
      submission={mutation}
      onSubmit={
        refereeId === assignedId
          ? undefined
          : () => mutation.mutate({ params, body: { refereeId } })
      }
      onClose={onClose}
    >
      {query.isPending && <SkeletonRows rowCount={3} />}
      <ErrorBanner error={query.error} />
      {query.isError && (
        <Button variant="subtle" label={t('common:retry')} onPress={() => void query.refetch()} />
      )}
      {referees?.length === 0 && <Text color="textMuted">{t('referees.empty')}</Text>}
      {referees && (
        <Column role="radiogroup">
          {referees.map(({ userId, displayName, email, availability }) => (
            <OptionRow
              key={userId}
              role="radio"
              title={displayName ?? email}
              subtitle={userId === assignedId ? t('referees.assigned') : undefined}
              trailing={
                <Badge
                  label={t(`referees.${availability}`)}
                  tone={availability === 'free' ? 'success' : 'warning'}
                />
              }
              isChecked={userId === refereeId}
              onPress={() => setRefereeId(userId)}
            />
          ))}
          <OptionRow
            role="radio"
            title={t('noReferee')}
            isChecked={refereeId === null}
            onPress={() => setRefereeId(null)}
          />
        </Column>
      )}
    </FormSheet>
  );
}
