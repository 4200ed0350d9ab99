import { Button, type ButtonProps } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface CopyTextButtonProps extends ButtonProps {
  text: string;
}

export function CopyTextButton({ text, children, ...props }: CopyTextButtonProps): ReactNode {
  const { t } = useTranslation('consoleShell');
  const clipboard = useClipboard();
  const idleLabel = clipboard.error ? t('copyFailed') : children;
  return (
    <Button
      {...props}
      leftSection={clipboard.copied ? <Check size={14} /> : <Copy size={14} />}
      onClick={() => clipboard.copy(text)}
    >
      {clipboard.copied ? t('copied') : idleLabel}
    </Button>
  );
}
