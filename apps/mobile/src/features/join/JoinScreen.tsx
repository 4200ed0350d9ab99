import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { BackHeader, Screen } from '../../ui';
import { InviteCodeForm } from './InviteCodeForm';
import { InviteView } from './InviteView';

/** The code is a route parameter, so that it survives signing in. */
export function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactNode {
  const { t } = useTranslation('join');
  const [text, setText] = useState('');
  const code = route.params?.code;
  return (
    <Screen>
      <BackHeader title={t('title')} />
      {code ? (
        <InviteView
          key={code}
          code={code}
          onChangeCode={() => navigation.setParams({ code: '' })}
        />
      ) : (
        <InviteCodeForm
          text={text}
          onChangeText={setText}
          onSubmit={(parsedCode) => navigation.setParams({ code: parsedCode })}
        />
      )}
    </Screen>
  );
}
