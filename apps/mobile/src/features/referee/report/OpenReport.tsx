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
  Column,
  Crest,
  KeyboardAvoidingContent,
  ListRow,
  OptionRow,
  RowCard,
  ScreenFooter,
  Section,
  Sheet,
  Stepper,
  TextField,
} from '../../../ui';
import { ReportEvents } from '../../round/review/ReportDetails';
import { SquadsSection } from '../console/SquadsSection';
import { ReportFlags } from './ReportFlags';
import { ReportLayout } from './ReportLayout';
import { useReportForm, type ReportForm } from './use-report-form';

interface FieldProps {
  match: LocalMatch;
  form: ReportForm;
}

function OutcomeOptions({ match, form }: FieldProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  return (
    <Column role="radiogroup" aria-label={t('form.outcome')}>
      {form.allowedOutcomes.map((outcome) => (
        <OptionRow
          key={outcome}
          role="radio"
          title={formatOutcome(i18n, outcome, match)}
          isChecked={form.outcome === outcome}
          onPress={() => form.setOutcome(outcome)}
        />
      ))}
    </Column>
  );
}

function ShootoutSection({ match, form }: FieldProps): ReactNode {
  const { t } = useTranslation('results');
  return (
    <Section title={t('form.shootout')}>
      <RowCard>
        {TEAM_SIDES.map((side) => (
          <ListRow
            key={side}
            leading={<Crest team={match[`${side}Team`]} size={26} />}
            title={match[`${side}Team`].name}
            trailing={
              <Stepper
                label={t('form.shootoutGoals', { team: match[`${side}Team`].name })}
                value={form.fields[`${side}ShootoutScore`]}
                max={LIMITS.score}
                onChange={(score) => form.changeFields({ [`${side}ShootoutScore`]: score })}
              />
            }
          />
        ))}
      </RowCard>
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
          <OutcomeOptions match={match} form={form} />
        </Sheet>
      )}
      {openSheet === 'squads' && (
        <Sheet title={t('review:present')} onClose={() => setOpenSheet(null)}>
          <SquadsSection match={match} />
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
              <OutcomeOptions match={match} form={form} />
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
