import { useRefereeSelection, type OrganizerForm } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Column, ErrorBanner, OptionRow, SkeletonRows, Text } from '../../../ui';
import { FormSheet } from './FormSheet';

export function RefereeSheet(props: Omit<OrganizerForm, 'action'>): ReactNode {
  const { t } = useTranslation(['results', 'common']);
  const { query, refereeId, selectReferee, isChanged, submission } = useRefereeSelection(props);
  const referees = query.data?.referees;

  return (
    <FormSheet
      title={t('action.replace_referee')}
      submission={submission}
      onSubmit={isChanged ? submission.submit : undefined}
      onClose={props.onClose}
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
              subtitle={userId === props.match.referee?.id ? t('referees.assigned') : undefined}
              trailing={
                <Badge
                  label={t(`referees.${availability}`)}
                  tone={availability === 'free' ? 'success' : 'warning'}
                />
              }
              isChecked={userId === refereeId}
              onPress={() => selectReferee(userId)}
            />
          ))}
          <OptionRow
            role="radio"
            title={t('noReferee')}
            isChecked={refereeId === null}
            onPress={() => selectReferee(null)}
          />
        </Column>
      )}
    </FormSheet>
  );
}
