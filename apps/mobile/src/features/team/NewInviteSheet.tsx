import { createInviteEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { DEFAULT_INVITE_DAYS, LIMITS } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, Row, SegmentedControl, Sheet, Stepper, Text } from '../../ui';

const VALIDITY_DAYS = [1, DEFAULT_INVITE_DAYS, 30];

interface NewInviteSheetProps {
  teamId: string;
  onCreated(): void;
  onClose(): void;
}

export function NewInviteSheet({ teamId, onCreated, onClose }: NewInviteSheetProps): ReactNode {
  const { t } = useTranslation(['team', 'roster']);
  const [maxUses, setMaxUses] = useState<number>(LIMITS.inviteUses);
  const [expiresInDays, setExpiresInDays] = useState(DEFAULT_INVITE_DAYS);
  const createInvite = useApiMutation(createInviteEndpoint, { onSuccess: onCreated });
  const createButton = (
    <Button
      label={t('roster:createInvite')}
      isLoading={createInvite.isPending}
      onPress={() =>
        createInvite.mutate({ params: { id: teamId }, body: { maxUses, expiresInDays } })
      }
    />
  );
  return (
    <Sheet title={t('newInvite')} footer={createButton} onClose={onClose}>
      <Row gap={12} justify="space-between">
        <Text weight="medium">{t('maxUses')}</Text>
        <Stepper
          label={t('maxUses')}
          value={maxUses}
          min={1}
          max={LIMITS.inviteUses}
          onChange={setMaxUses}
        />
      </Row>
      <Column gap={8}>
        <Text weight="medium">{t('validity')}</Text>
        <SegmentedControl
          label={t('validity')}
          options={VALIDITY_DAYS.map((count) => ({
            value: count,
            label: t('dayCount', { count }),
          }))}
          value={expiresInDays}
          onChange={setExpiresInDays}
        />
      </Column>
      <ErrorBanner error={createInvite.error} />
    </Sheet>
  );
}
