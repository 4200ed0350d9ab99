import { listVenuesEndpoint, type Venue } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ExportTable } from '@league/spreadsheet';
import { Anchor, Box, Button, Menu, Text } from '@mantine/core';
import { MapPin, Pencil, Plus, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { DataTable, type Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { ExportMenu } from '../../ui/ExportMenu';
import { BackLink } from '../../ui/links';
import { PageHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { defineMenuColumn, RowMenu } from '../../ui/RowMenu';
import { DeleteVenueModal, VenueFormModal } from './VenueModals';

type VenueDialog = { type: 'form'; venue?: Venue } | { type: 'delete'; venue: Venue };

export function VenuesPage(): ReactNode {
  const { t, i18n } = useTranslation(['venues', 'schedule']);
  const leagueId = useLeague().id;
  const query = useApiQuery(listVenuesEndpoint, { params: { id: leagueId } });
  const venues = query.data?.venues ?? [];
  const [dialog, setDialog] = useState<VenueDialog | null>(null);
  const openForm = (venue?: Venue): void => setDialog({ type: 'form', venue });
  const closeDialog = (): void => setDialog(null);

  const buildExport = (): ExportTable => ({
    header: [t('name'), t('address'), t('matches')],
    rows: venues.map(({ name, address, matchCount }) => [name, address, matchCount]),
  });
  const columns: Column<Venue>[] = [
    {
      header: t('name'),
      renderCell: (venue) => (
        <Box py={4}>
          <Text size="sm" fw={600}>
            {venue.name}
          </Text>
          {venue.address ? (
            <Text size="xs" c="dimmed">
              {venue.address}
            </Text>
          ) : (
            <Anchor component="button" size="xs" onClick={() => openForm(venue)}>
              {t('addAddress')}
            </Anchor>
          )}
        </Box>
      ),
    },
    { header: t('matches'), align: 'right', renderCell: (venue) => venue.matchCount },
    defineMenuColumn(i18n, (venue) => (
      <RowMenu name={venue.name}>
        <Menu.Item leftSection={<Pencil size={16} />} onClick={() => openForm(venue)}>
          {t('edit')}
        </Menu.Item>
        <Menu.Item
          color="red"
          leftSection={<Trash2 size={16} />}
          onClick={() => setDialog({ type: 'delete', venue })}
        >
          {t('delete')}
        </Menu.Item>
      </RowMenu>
    )),
  ];

  return (
    <>
      <BackLink to="/leagues/$leagueId/fixtures" params={{ leagueId }}>
        {t('schedule:title')}
      </BackLink>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        {venues.length > 0 && (
          <ExportMenu sources={[{ title: t('title'), loadTable: buildExport }]} />
        )}
        <Button leftSection={<Plus size={16} />} onClick={() => openForm()}>
          {t('add')}
        </Button>
      </PageHeader>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() =>
          venues.length === 0 ? (
            <EmptyState icon={MapPin} title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button onClick={() => openForm()}>{t('add')}</Button>
            </EmptyState>
          ) : (
            <DataTable
              label={t('title')}
              columns={columns}
              rows={venues}
              getRowKey={(venue) => venue.id}
            />
          )
        }
      </QueryView>
      {dialog?.type === 'form' && <VenueFormModal venue={dialog.venue} onClose={closeDialog} />}
      {dialog?.type === 'delete' && <DeleteVenueModal venue={dialog.venue} onClose={closeDialog} />}
    </>
  );
}
