import {
  importRosterEndpoint,
  previewRosterImportEndpoint,
  type EndpointResponse,
} from '@league/api';
import { useApi, useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import {
  ROSTER_FIELDS,
  type ParsedFile,
  type RosterField,
  type RosterFileRow,
} from '@league/spreadsheet';
import { Autocomplete, Box, Text } from '@mantine/core';
import { useDebouncedState, useSetState } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../shell/league-context';
import type { Column } from '../../ui/DataTable';
import type { LayoutOptions } from './ColumnMapper';
import { isRowError } from './error-kinds';
import { FileCard } from './FileCard';
import { FormCard } from '../../ui/FormCard';
import { ImportedTeam } from './ImportedTeam';
import { ImportReview } from './ImportReview';
import { ImportSkeleton } from './ImportSkeleton';
import { PreviousValue } from './PreviewSection';
import { useImportPreview, type PreviewRow } from './use-import-preview';
import { useParsedFile, type ImportFlowProps } from './use-parsed-file';
import { useTeamAliases } from './use-team-aliases';

type PlayerPreviewRow = PreviewRow<
  RosterFileRow & { teamName: string },
  EndpointResponse<typeof previewRosterImportEndpoint>['rows'][number]
>;

interface RosterReviewProps extends ImportFlowProps {
  parsed: ParsedFile<RosterField, RosterFileRow>;
  /** The team of the rows that name none. */
  defaultTeamName: string;
}

const TYPING_DEBOUNCE_MS = 300;

function usePlayerColumns(): Column<PlayerPreviewRow>[] {
  const { t } = useTranslation('imports');
  return [
    {
      header: t('field.shirtNumber'),
      renderCell: ({ input, player, previous }) => (
        <>
          <Text
            className="numeral"
            fz={20}
            lh={1.1}
            miw={52}
            fs={input.shirtNumber ? undefined : 'italic'}
          >
            {player?.shirtNumber}
          </Text>
          <PreviousValue value={previous?.shirtNumber} current={player?.shirtNumber} />
        </>
      ),
    },
    {
      header: t('field.displayName'),
      renderCell: ({ input }) => (
        <>
          {input.displayName}
          <Box hiddenFrom="xs" mt={2} c="dimmed">
            <ImportedTeam name={input.teamName} />
          </Box>
        </>
      ),
    },
    {
      header: t('field.teamName'),
      visibleFrom: 'xs',
      renderCell: ({ input }) => <ImportedTeam name={input.teamName} />,
    },
  ];
}

function RosterReview({
  source,
  parsed,
  defaultTeamName,
  onImported,
}: RosterReviewProps): ReactNode {
  const { t } = useTranslation('imports');
  const api = useApi();
  const params = { id: useLeague().id };
  const columns = usePlayerColumns();
  const aliases = useTeamAliases();

  const rows = parsed.rows.map((row) => ({
    ...row,
    teamName: aliases.resolveName(row.teamName ?? defaultTeamName),
  }));
  const query = useImportPreview({ rows }, (body) =>
    api.request(previewRosterImportEndpoint, { params, body }),
  );
  const mutation = useApiMutation(importRosterEndpoint, {
    onSuccess: onImported,
    onError: () => void query.refetch(),
  });
  const reason = t('apply.reason', { fileName: source.fileName });
  const lacksShirtNumbers = rows.some((row) => row.shirtNumber === null);

  return (
    <ImportReview
      parsed={parsed}
      query={query}
      aliases={aliases}
      columns={columns}
      hint={lacksShirtNumbers ? t('preview.assignedNumbersHint') : undefined}
      describeRow={({ input: { displayName, shirtNumber } }) =>
        shirtNumber ? `${displayName} (${shirtNumber})` : displayName
      }
      mutation={mutation}
      onApply={(acceptedRows) =>
        mutation.mutate({ params, body: { rows: acceptedRows.map((row) => row.input), reason } })
      }
    />
  );
}

export function RosterImport(props: ImportFlowProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const teams = useActiveTeams();
  const [options, setOptions] = useSetState<LayoutOptions<RosterField>>({});
  const [defaultTeamName, setDefaultTeamName] = useDebouncedState('', TYPING_DEBOUNCE_MS);
  const parsed = useParsedFile('roster', props.source, options);
  if (!parsed) return <ImportSkeleton step="reading" />;

  const needsTeam = parsed.rows.some((row) => row.teamName === null);
  const isReady = parsed.errors.every(isRowError) && (!needsTeam || defaultTeamName !== '');
  return (
    <>
      <FileCard
        fileName={props.source.fileName}
        parsed={parsed}
        fields={ROSTER_FIELDS.map((name) => ({ name, label: t(`field.${name}`) }))}
        options={options}
        otherKindButton={props.otherKindButton}
        onOptionsChange={setOptions}
        onCancel={props.onCancel}
      />
      {needsTeam && (
        <FormCard title={t('question.team')} hint={t('question.teamHint')}>
          <Autocomplete
            aria-label={t('question.team')}
            placeholder={t('common:chooseOrType')}
            maw={320}
            maxLength={LIMITS.nameLength}
            data={teams.map((team) => team.name)}
            defaultValue={defaultTeamName}
            onChange={(name) => setDefaultTeamName(name.trim())}
          />
        </FormCard>
      )}
      {isReady && <RosterReview {...props} parsed={parsed} defaultTeamName={defaultTeamName} />}
    </>
  );
}
