import type { StatementEntry } from '@league/api';
import { isCashMovement, type AccountKind } from '@league/domain';
import { formatEntryTitle, formatMoney, formatStatementDetails } from '@league/locales';
import type { ColorName } from '@league/theme';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { BallIcon, EventIcon, Icon, ListRow, Text } from '../../ui';

function EntryIcon({ entry }: { entry: StatementEntry }): ReactNode {
  if (entry.reversedEntryId !== null) return <Icon icon={Undo2} color="textMuted" />;
  if (entry.type === 'yellow_card_fine') return <EventIcon type="yellow" />;
  if (entry.type === 'red_card_fine') return <EventIcon type="red" />;
  if (isCashMovement(entry.type)) return <Icon icon={HandCoins} color="primary" />;
  return entry.match ? (
    <BallIcon color="textMuted" />
  ) : (
    <Icon icon={ReceiptText} color="textMuted" />
  );
}

function getAmountColor(entry: StatementEntry): ColorName {
  if (entry.isReversed || entry.reversedEntryId !== null) return 'textMuted';
  return entry.balanceChangeMinorUnits < 0 ? 'primary' : 'text';
}

interface StatementRowProps {
  kind: AccountKind;
  entry: StatementEntry;
  currency: string;
}

export function StatementRow({ kind, entry, currency }: StatementRowProps): ReactNode {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { match } = entry;
  return (
    <ListRow
      leading={<EntryIcon entry={entry} />}
      title={formatEntryTitle(i18n, entry)}
      subtitle={formatStatementDetails(i18n, entry, kind)}
      trailing={
        <Text
          variant="numeral"
          color={getAmountColor(entry)}
          style={styles.amount(entry.isReversed)}
        >
          {formatMoney(entry.balanceChangeMinorUnits, { language: i18n.language, currency })}
        </Text>
      }
      onPress={match ? () => navigation.navigate('Match', { matchId: match.id }) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  amount: (isReversed: boolean) => ({
    flexShrink: 0,
    textDecorationLine: isReversed ? 'line-through' : 'none',
  }),
});
