import { useRefereeSelection, type OrganizerForm } from '@league/api/react';
import { formatMatchName } from '@league/locales';
import { Badge, Group, Radio, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormModal } from '../../../ui/FormModal';
import { QueryView, SkeletonRows } from '../../../ui/QueryView';

export function RefereeModal(props: Omit<OrganizerForm, 'action'>): ReactNode {
  const { t, i18n } = useTranslation(['results', 'matchSheet', 'common']);
  const { query, refereeId, selectReferee, isChanged, submission } = useRefereeSelection(props);
  return (
    <FormModal
      title={t('action.replace_referee')}
      description={formatMatchName(i18n, props.match)}
      submitLabel={t('common:save')}
      isSubmitDisabled={!isChanged}
      mutation={submission}
      onSubmit={submission.submit}
      onClose={props.onClose}
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ referees }) => (
          <Stack role="radiogroup" gap="sm">
            {referees.length === 0 && <Text size="sm">{t('matchSheet:noReferees')}</Text>}
            {referees.map(({ userId, displayName, email, availability }) => (
              <Group key={userId} justify="space-between" gap={4}>
                <Radio
                  name="referee"
                  label={displayName ?? email}
                  checked={userId === refereeId}
                  onChange={() => selectReferee(userId)}
                />
                <Badge color={availability === 'free' ? 'green' : 'yellow'}>
                  {t(`referees.${availability}`)}
                </Badge>
              </Group>
            ))}
            <Radio
              name="referee"
              label={t('noReferee')}
              checked={refereeId === null}
              onChange={() => selectReferee(null)}
            />
          </Stack>
        )}
      </QueryView>
    </FormModal>
  );
}
