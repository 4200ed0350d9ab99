import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import {
  Button,
  ListRow,
  Row,
  ScoreboardCard,
  ScreenFooter,
  ScrollContent,
  Sheet,
  SheetRowCard,
} from '../../../ui';
import type { MatchRecorder } from './match-recorder';
import { RostersSection } from './RostersSection';

interface PreMatchViewProps {
  match: LocalMatch;
  recorder: MatchRecorder;
}

export function PreMatchView({ match, recorder }: PreMatchViewProps): ReactNode {
  const { t } = useTranslation(['matchConsole', 'common']);
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openReport(): void {
    setIsSheetOpen(false);
    navigation.navigate('MatchReport', { matchId: match.id }, { pop: true });
  }

  return (
    <>
      <ScrollContent>
        <ScoreboardCard match={match} />
        <RostersSection match={match} />
      </ScrollContent>
      <ScreenFooter>
        <Row gap={12}>
          <Button
            size="large"
            variant="outline"
            label={t('common:more')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            grow
            size="large"
            icon={Play}
            label={t('period.kickoff')}
            onPress={() => recorder.recordPeriodEvent('kickoff')}
          />
        </Row>
      </ScreenFooter>
      {isSheetOpen && (
        <Sheet title={t('squads.otherCases')} onClose={() => setIsSheetOpen(false)}>
          <SheetRowCard>
            <ListRow
              icon={UserX}
              title={t('squads.noShow')}
              subtitle={t('squads.noShowHint')}
              onPress={openReport}
            />
            <ListRow
              icon={NotebookPen}
              title={t('squads.retroactive')}
              subtitle={t('squads.retroactiveHint')}
              onPress={recorder.startRetroactiveEntry}
            />
          </SheetRowCard>
        </Sheet>
      )}
    </>
  );
}
