import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/services-context';
import { IconButton } from './IconButton';

interface ShareButtonProps {
  title: string;
  /** The path of a public page. */
  path: string;
  color?: 'text' | 'onKit';
}

export function ShareButton({ title, path, color }: ShareButtonProps): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, sharing } = useDevice();
  return (
    <IconButton
      icon={Share}
      label={t('share')}
      color={color}
      onPress={() => void sharing.shareText(`${title}\n${serverUrl}${path}`)}
    />
  );
}
