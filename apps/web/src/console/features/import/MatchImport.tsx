import { importMatchesEndpoint, previewMatchImportEndpoint } from '@league/api';
import { useApi, useApiMutation } from '@league/api/react';
import {
  addDays,
  convertInstantToLocalTime,
  getWeekday,
  type MatchImportDefaults,
} from '@league/domain';
import {
  MATCH_FIELDS,
  type MatchField,
  type MatchFileOptions,
  type MatchFileRow,
  type ParsedFile,
} from '@league/spreadsheet';
import { useSetState } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { DateOrderQuestion, YearQuestion } from './DateQuestions';
import { isRowError } from './error-kinds';
import { FileCard } from './FileCard';
import { ImportReview } from './ImportReview';
import { ImportSkeleton } from './ImportSkeleton';
import { MatchDefaultsCard } from './MatchDefaultsCard';
import { useImportPreview } from './use-import-preview';
import { useMatchColumns } from './use-match-columns';
import { useParsedFile, type ImportFlowProps } from './use-parsed-file';
import { useTeamAliases } from './use-team-aliases';

const SATURDAY = 6;

function getInitialDefaults(timeZone: string): MatchImportDefaults {
  const today = convertInstantToLocalTime(Date.now(), timeZone).date;
  const nextSaturday = addDays(today, (SATURDAY - getWeekday(today) + 7) % 7 || 7);
  return { roundRule: 'team_repeat', firstDate: nextSaturday, time: '10:00' };
}

function MatchReview({
  source,
  parsed,
  onImported,
}: ImportFlowProps & { parsed: ParsedFile<MatchField, MatchFileRow> }): ReactNode {
  const { t } = useTranslation(['imports', 'match']);
  const api = useApi();
  const league = useLeague();
  const params = { id: league.id };
  const columns = useMatchColumns();
  const aliases = useTeamAliases();
  const [defaults, setDefaults] = useSetState(getInitialDefaults(league.timeZone));

  const rows = parsed.rows.map((row) => ({
    ...row,
    homeTeamName: aliases.resolveName(row.homeTeamName),
    awayTeamName: aliases.resolveName(row.awayTeamName),
  }));
  const query = useImportPreview({ rows, defaults }, (body) =>
    api.request(previewMatchImportEndpoint, { params, body }),
  );
  const mutation = useApiMutation(importMatchesEndpoint, {
    onSuccess: onImported,
    onError: () => void query.refetch(),
  });
  const reason = t('apply.reason', { fileName: source.fileName });

  return (
    <>
      <MatchDefaultsCard
        fields={new Set(query.data?.rows.flatMap((row) => row.defaultedFields ?? []))}
        defaults={defaults}
        onChange={setDefaults}
      />
      <ImportReview
        parsed={parsed}
        query={query}
        aliases={aliases}
        columns={columns}
        describeRow={({ input, rejection }) =>
          rejection === 'same_team'
            ? input.homeTeamName
            : t('match:versus', { home: input.homeTeamName, away: input.awayTeamName })
        }
        mutation={mutation}
        onApply={(acceptedRows) =>
          mutation.mutate({
            params,
            body: { rows: acceptedRows.map((row) => row.input), defaults, reason },
          })
        }
      />
    </>
  );
}

export function MatchImport(props: ImportFlowProps): ReactNode {
  const { t } = useTranslation('imports');
  const [options, setOptions] = useSetState<Omit<MatchFileOptions, 'fileName'>>({});
  const parsed = useParsedFile('matches', props.source, options);
  if (!parsed) return <ImportSkeleton step="reading" />;
  return (
    <>
      <FileCard
        fileName={props.source.fileName}
        parsed={parsed}
        fields={MATCH_FIELDS.map((name) => ({ name, label: t(`field.${name}`) }))}
        options={options}
        otherKindButton={props.otherKindButton}
        onOptionsChange={setOptions}
        onCancel={props.onCancel}
      />
      <DateOrderQuestion errors={parsed.errors} answers={options} onAnswer={setOptions} />
      <YearQuestion errors={parsed.errors} answers={options} onAnswer={setOptions} />
      {parsed.errors.every(isRowError) && <MatchReview {...props} parsed={parsed} />}
    </>
  );
}
