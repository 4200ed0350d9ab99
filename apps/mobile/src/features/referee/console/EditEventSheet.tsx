import type { MatchEvent } from '@league/api';
import { isCardEvent, type PlayerEventType } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { Button, ListRow, Row, SegmentedControl, Sheet, SheetRowCard, Shirt } from '../../../ui';
import type { MatchRecorder } from './match-recorder';
import { NumberGrid } from './NumberGrid';
import { findPlayer, type PlayerEntry } from './player-entry';
import { TeamSelector } from './TeamSelector';
import { useMinuteFields } from './use-minute-fields';

const SINGLE_PLAYER_TYPES = ['goal', 'own_goal', 'yellow', 'red'] as const;

type NumberField = 'shirtNumber' | 'shirtNumberIn';

interface EditEventSheetProps {
  match: LocalMatch;
  event: MatchEvent;
  type: PlayerEventType;
  recorder: MatchRecorder;
  onClose(): void;
}

export function EditEventSheet(props: EditEventSheetProps): ReactNode {
  const { match, event, recorder, onClose } = props;
  const { t, i18n } = useTranslation(['matchConsole', 'common']);
  const minuteFields = useMinuteFields(match, event);
  const [pickedField, setPickedField] = useState<NumberField | null>(null);
  const [entry, setEntry] = useState<Omit<PlayerEntry, 'time'>>({
    type: props.type,
    side: event.teamId === match.homeTeam.id ? 'home' : 'away',
    shirtNumber: event.shirtNumber,
    shirtNumberIn: event.shirtNumberIn,
  });
  const isSubstitution = entry.type === 'sub';

  async function saveEntry(): Promise<void> {
    const time = minuteFields.readTime();
    const isCard = isCardEvent(entry);
    const isSameNumber = isSubstitution && entry.shirtNumber === entry.shirtNumberIn;
    if (isCard && entry.shirtNumber === null) setPickedField('shirtNumber');
    else if (isSameNumber) setPickedField('shirtNumberIn');
    else if (time && (await recorder.editEvent(event, { ...entry, time }))) onClose();
  }

  async function deleteEvent(): Promise<void> {
    if (await recorder.deleteEvent(event)) onClose();
  }

  function renderPlayerRow(field: NumberField, label: string): ReactNode {
    const player = findPlayer(match, entry.side, entry[field]);
    return (
      <ListRow
        leading={
          <Shirt kit={match[`${entry.side}Team`].kit} shirtNumber={entry[field]} size={44} />
        }
        title={formatPlayerName(i18n, player?.displayName ?? null, entry[field])}
        subtitle={label}
        onPress={() => setPickedField(field)}
      />
    );
  }

  if (pickedField) {
    const isIncoming = pickedField === 'shirtNumberIn';
    return (
      <Sheet
        title={t(`question.${isIncoming ? 'incoming' : entry.type}`)}
        onClose={() => setPickedField(null)}
      >
        <NumberGrid
          match={match}
          side={entry.side}
          outgoingNumber={isIncoming ? entry.shirtNumber : null}
          onSelect={(shirtNumber) => {
            setEntry({ ...entry, [pickedField]: shirtNumber });
            setPickedField(null);
          }}
        />
      </Sheet>
    );
  }
  const footer = (
    <Row gap={8}>
      <Button
        grow
        size="large"
        variant="danger"
        icon={Trash}
        label={t('common:delete')}
        onPress={deleteEvent}
      />
      <Button grow size="large" label={t('common:save')} onPress={saveEntry} />
    </Row>
  );
  return (
    <Sheet title={t('form.editTitle')} footer={footer} onClose={onClose}>
      {!isSubstitution && (
        <SegmentedControl
          label={t('form.event')}
          value={entry.type}
          options={SINGLE_PLAYER_TYPES.map((value) => ({ value, label: t(`button.${value}`) }))}
          onChange={(type) => setEntry({ ...entry, type })}
        />
      )}
      <TeamSelector
        match={match}
        side={entry.side}
        onChange={(side) => setEntry({ ...entry, side })}
      />
      <SheetRowCard>
        {renderPlayerRow('shirtNumber', t(isSubstitution ? 'form.outgoing' : 'form.player'))}
        {isSubstitution && renderPlayerRow('shirtNumberIn', t('form.incoming'))}
      </SheetRowCard>
      {minuteFields.fields}
    </Sheet>
  );
}
