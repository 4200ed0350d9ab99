import { hasMatchStarted, LIMITS, TEAM_SIDES } from '@league/domain';
import { formatOutcome } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import {
  AlertText,
  Button,
  Card,
  KeyboardAvoidingContent,
  ListRow,
  RowCard,
  ScreenFooter,
  Section,
  Sheet,
  TextField,
} from '../../../ui';
import { OutcomeOptions } from '../../round/actions/OutcomeOptions';
import { ScoreStepper } from '../../round/actions/ScoreStepper';
import { ReportEvents } from '../../round/review/ReportDetails';
import { RostersSection } from '../console/RostersSection';
import { ReportFlags } from './ReportFlags';
import { ReportLayout } from './ReportLayout';
import { useReportForm, type ReportForm } from './use-report-form';

interface FieldProps {
  match: LocalMatch;
  form: ReportForm;
}

function OutcomeField({ match, form }: FieldProps): ReactNode {
  return (
    <OutcomeOptions
      match={match}
      outcomes={form.allowedOutcomes}
      value={form.outcome}
      onChange={form.setOutcome}
    />
  );
}

function ShootoutSection({ match, form }: FieldProps): ReactNode {
  const { t } = useTranslation('results');
  return (
    <Section title={t('form.shootout')}>
      <Card>
        {TEAM_SIDES.map((side) => (
          <ScoreStepper
            key={side}
            isShootout
            team={match[`${side}Team`]}
            value={form.fields[`${side}ShootoutScore`]}
            onChange={(score) => form.changeFields({ [`${side}ShootoutScore`]: score })}
          />
        ))}
      </Card>
    </Section>
  );
}

function CorrectionRows({ match, form }: FieldProps): ReactNode {
  const { t, i18n } = useTranslation(['matchReport', 'results', 'review']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'outcome' | 'squads' | null>(null);
  return (
    <>
      <RowCard>
        <ListRow
          icon={Pencil}
          title={t('editEvents')}
          onPress={() => navigation.navigate('MatchConsole', { matchId: match.id }, { pop: true })}
        />
        <ListRow icon={Users} title={t('review:present')} onPress={() => setOpenSheet('squads')} />
        {match.status === 'finished' && (
          <ListRow
            icon={Flag}
            title={t('results:form.outcome')}
            subtitle={formatOutcome(i18n, form.reportedMatch.outcome, match)}
            onPress={() => setOpenSheet('outcome')}
          />
        )}
      </RowCard>
      {openSheet === 'outcome' && (
        <Sheet title={t('results:form.outcome')} onClose={() => setOpenSheet(null)}>
          <OutcomeField match={match} form={form} />
        </Sheet>
      )}
      {openSheet === 'squads' && (
        <Sheet title={t('review:present')} onClose={() => setOpenSheet(null)}>
          <RostersSection match={match} />
        </Sheet>
      )}
    </>
  );
}

/** The report until it is submitted: after End, or earlier for a no-show or an abandonment. */
export function OpenReport({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation(['matchReport', 'results']);
  const form = useReportForm(match);
  return (
    <KeyboardAvoidingContent>
      <ReportLayout match={form.reportedMatch}>
        <ReportFlags match={match} />
        {match.status !== 'finished' && (
          <Section title={t('results:form.outcome')}>
            <Card>
              <OutcomeField match={match} form={form} />
            </Card>
          </Section>
        )}
        {form.hasShootout && <ShootoutSection match={match} form={form} />}
        <TextField
          multiline
          label={t('notes')}
          placeholder={t('notesPlaceholder')}
          hint={t('notesHint')}
          maxLength={LIMITS.reportNotesLength}
          value={form.fields.notes}
          onChangeText={(notes) => form.changeFields({ notes })}
        />
        <ReportEvents review={match} />
        {hasMatchStarted(match.status) && <CorrectionRows match={match} form={form} />}
      </ReportLayout>
      <ScreenFooter>
        {form.errorMessage && <AlertText message={form.errorMessage} align="center" />}
        <Button label={t('submit')} onPress={form.submitReport} />
      </ScreenFooter>
    </KeyboardAvoidingContent>
  );
}
