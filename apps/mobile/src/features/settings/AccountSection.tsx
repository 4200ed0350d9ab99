import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import { Avatar, Button, Card, ListRow, RowCard, Sheet, Text } from '../../ui';
import { formatEmail } from '../sign-in/format-email';
import { NameForm } from '../sign-in/NameForm';

export function AccountSection(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { user } = useSession();
  const [isEditingName, setIsEditingName] = useState(false);

  if (!user) {
    return (
      <Card>
        <Text color="textMuted">{t('signedOut')}</Text>
        <Button label={t('common:signIn')} onPress={() => navigation.navigate('SignIn')} />
      </Card>
    );
  }
  const name = user.displayName ?? user.email;
  return (
    <>
      <RowCard>
        <ListRow
          leading={<Avatar name={name} size={48} />}
          title={name}
          subtitle={formatEmail(user.email)}
          onPress={() => setIsEditingName(true)}
        />
      </RowCard>
      {isEditingName && (
        <Sheet title={t('changeName')} onClose={() => setIsEditingName(false)}>
          <NameForm submitLabel={t('common:save')} onSaved={() => setIsEditingName(false)} />
        </Sheet>
      )}
    </>
  );
}
