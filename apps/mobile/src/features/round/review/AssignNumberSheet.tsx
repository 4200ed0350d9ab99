import { assignShirtNumberEndpoint, type MatchReview } from '@league/api';
import { useApiMutation } from '@league/api/react';
import type { PlayerFlag } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, OptionRow, Shirt, Text, useToast } from '../../../ui';
import { FormSheet } from '../actions/FormSheet';

interface AssignNumberSheetProps {
  review: MatchReview;
  flag: PlayerFlag;
  onClose(): void;
}

export function AssignNumberSheet({ review, flag, onClose }: AssignNumberSheetProps): ReactNode {
  const { t, i18n } = useTranslation('review');
  const { showToast } = useToast();
  const [playerId, setPlayerId] = useState<string>();
  const { side, shirtNumber } = flag;
  const team = review[`${side}Team`];
  const roster = review.rosters[side];
  const mutation = useApiMutation(assignShirtNumberEndpoint, {
    onSuccess() {
      onClose();
      showToast(t('assign.done', { shirtNumber }));
    },
  });
  const params = { id: review.id };

  return (
    <FormSheet
      title={t('assign.title', { shirtNumber })}
      submission={mutation}
      reopensMatch={review.status === 'confirmed'}
      onSubmit={
        playerId
          ? () => mutation.mutate({ params, body: { teamId: team.id, shirtNumber, playerId } })
          : undefined
      }
      onClose={onClose}
    >
      <Text color="textMuted">
        {t(roster.length > 0 ? 'assign.message' : 'assign.empty', { team: team.name })}
      </Text>
      <Column role="radiogroup">
        {roster.map((player) => (
          <OptionRow
            key={player.playerId}
            role="radio"
            title={formatPlayerName(i18n, player.displayName, player.shirtNumber)}
            trailing={<Shirt kit={team.kit} shirtNumber={player.shirtNumber} size={36} />}
            isChecked={player.playerId === playerId}
            onPress={() => setPlayerId(player.playerId)}
          />
        ))}
      </Column>
    </FormSheet>
  );
}
