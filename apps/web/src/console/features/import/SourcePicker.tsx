import { LIMITS } from '@league/domain';
import { Button, FileButton, Paper, SimpleGrid, Stack, Text, Textarea, Title } from '@mantine/core';
import { FileSpreadsheet, Upload } from 'lucide-react';
import { useState, type DragEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PitchDrawing } from '../../../shared/PitchDrawing';
import { useToast } from '../../ui/use-toast';
import classes from './import.module.css';
import type { ImportSource } from './use-parsed-file';

interface SourcePickerProps {
  onPick(source: ImportSource): void;
}

function FileDropZone({ onPick }: SourcePickerProps): ReactNode {
  const { t } = useTranslation(['imports', 'importProblems']);
  const { showToast } = useToast();
  const [isDragActive, setIsDragActive] = useState(false);

  async function readFile(file: File | null | undefined): Promise<void> {
    if (!file) return;
    try {
      // One byte past the limit is enough for the parser to refuse a file of any size.
      const buffer = await file.slice(0, LIMITS.spreadsheetBytes + 1).arrayBuffer();
      onPick({ fileName: file.name, bytes: new Uint8Array(buffer) });
    } catch {
      showToast(t('importProblems:unreadable_file'));
    }
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragActive(event.type === 'dragover');
    if (event.type === 'drop') void readFile(event.dataTransfer.files[0]);
  }

  return (
    <Paper
      p="lg"
      className={classes.dropZone}
      data-active={isDragActive}
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <Stack align="center" justify="center" ta="center" gap={6} h="100%">
        <PitchDrawing icon={FileSpreadsheet} />
        <Title order={2} className="numeral" fz={26} mt="xs">
          {t('source.dropTitle')}
        </Title>
        <Text size="sm" c="dimmed">
          {t('source.dropHint')}
        </Text>
        <FileButton accept=".xlsx,.csv,.tsv,.txt" onChange={(file) => void readFile(file)}>
          {(props) => (
            <Button {...props} mt="xs" leftSection={<Upload size={16} />}>
              {t('source.chooseFile')}
            </Button>
          )}
        </FileButton>
      </Stack>
    </Paper>
  );
}

function PasteForm({ onPick }: SourcePickerProps): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const [text, setText] = useState('');
  const submitText = (): void =>
    onPick({ fileName: t('source.pastedCells'), bytes: new TextEncoder().encode(text) });
  return (
    <Paper p="lg">
      <Stack gap="sm" align="flex-end">
        <Textarea
          label={t('source.pasteLabel')}
          description={t('source.pasteHint')}
          w="100%"
          rows={8}
          wrap="off"
          spellCheck={false}
          value={text}
          onChange={(event) => setText(event.currentTarget.value)}
        />
        <Button variant="light" disabled={text.trim() === ''} onClick={submitText}>
          {t('common:continue')}
        </Button>
      </Stack>
    </Paper>
  );
}

export function SourcePicker({ onPick }: SourcePickerProps): ReactNode {
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <FileDropZone onPick={onPick} />
      <PasteForm onPick={onPick} />
    </SimpleGrid>
  );
}
