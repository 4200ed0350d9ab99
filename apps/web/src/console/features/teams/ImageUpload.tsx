import { Button, FileButton, Group, Menu, Stack, Text } from '@mantine/core';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/Banner';

interface ImageMutation<Request> {
  isPending: boolean;
  error: Error | null;
  mutate(request: Request): void;
}

interface ImageUploadProps {
  /** The team or player that the image belongs to. */
  ownerId: string;
  preview: ReactNode;
  hasImage: boolean;
  uploadLabel: string;
  removeLabel: string;
  upload: ImageMutation<{ params: { id: string }; file: Blob }>;
  removal: ImageMutation<{ params: { id: string } }>;
}

export function ImageUpload({
  ownerId,
  preview,
  hasImage,
  uploadLabel,
  removeLabel,
  upload,
  removal,
}: ImageUploadProps): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const resetInput = useRef<() => void>(null);
  const params = { id: ownerId };

  function uploadFile(file: File | null): void {
    if (file) upload.mutate({ params, file });
    // Without a reset, choosing the same file after a failure fires no change event.
    resetInput.current?.();
  }

  return (
    <>
      <Group wrap="nowrap">
        {preview}
        <Stack gap={6}>
          <Group gap="xs">
            <FileButton accept="image/jpeg,image/png" resetRef={resetInput} onChange={uploadFile}>
              {(props) => (
                <Button {...props} variant="default" size="xs" loading={upload.isPending}>
                  {uploadLabel}
                </Button>
              )}
            </FileButton>
            {hasImage && (
              <Menu withinPortal={false}>
                <Menu.Target>
                  <Button variant="light" color="red" size="xs" loading={removal.isPending}>
                    {removeLabel}
                  </Button>
                </Menu.Target>
                <Menu.Dropdown>
                  <Menu.Item color="red" onClick={() => removal.mutate({ params })}>
                    {t('confirmImageRemoval')}
                  </Menu.Item>
                </Menu.Dropdown>
              </Menu>
            )}
          </Group>
          <Text size="xs" c="dimmed">
            {t('imageHint')}
          </Text>
        </Stack>
      </Group>
      <ErrorBanner error={upload.error ?? removal.error} />
    </>
  );
}
