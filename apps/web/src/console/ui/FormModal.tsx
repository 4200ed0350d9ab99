import { Button, Group, Modal, Stack, Text, type ModalProps } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './Banner';

export interface FormModalProps {
  title: string;
  description?: ReactNode;
  submitLabel: string;
  isDestructive?: boolean;
  isSubmitDisabled?: boolean;
  size?: ModalProps['size'];
  /** The request that submitting starts. Its error shows above the buttons, and the input stays. */
  mutation: { isPending: boolean; error: Error | null };
  /** A lesser way to submit, left of the main one. `isLatest` moves the spinner to its button. */
  secondarySubmit?: { label: string; isLatest: boolean; onSubmit(): void };
  children?: ReactNode;
  onSubmit(): void;
  onClose(): void;
}

/** A form in a dialog, open while mounted. Without fields it is a confirmation. */
export function FormModal({
  title,
  description,
  submitLabel,
  isDestructive,
  isSubmitDisabled,
  size,
  mutation,
  secondarySubmit,
  children,
  onSubmit,
  onClose,
}: FormModalProps): ReactNode {
  const { t } = useTranslation();
  useFocusRestore();
  return (
    <Modal
      opened
      title={title}
      size={size}
      closeOnClickOutside={false}
      closeButtonProps={{ 'aria-label': t('close') }}
      onClose={onClose}
    >
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          event.stopPropagation();
          if (!mutation.isPending) onSubmit();
        }}
      >
        <Stack>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
          {children}
          <ErrorBanner error={mutation.error} />
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={onClose}>
              {t('cancel')}
            </Button>
            {secondarySubmit && (
              <Button
                variant="default"
                loading={mutation.isPending && secondarySubmit.isLatest}
                onClick={() => !mutation.isPending && secondarySubmit.onSubmit()}
              >
                {secondarySubmit.label}
              </Button>
            )}
            <Button
              type="submit"
              color={isDestructive ? 'red' : undefined}
              disabled={isSubmitDisabled}
              loading={mutation.isPending && !secondarySubmit?.isLatest}
            >
              {submitLabel}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}

// Mantine returns focus when `opened` turns false, which never happens to an unmounted dialog.
function useFocusRestore(): void {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    return () => opener?.focus({ preventScroll: true });
  }, []);
}
