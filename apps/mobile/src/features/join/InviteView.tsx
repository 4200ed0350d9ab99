import { previewInviteEndpoint, type InvitePreview } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import ShirtIcon from 'lucide-react-native/icons/shirt';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../services/services-context';
import {
  Button,
  Card,
  Column,
  EmptyState,
  QueryView,
  ScrollContent,
  Shirt,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../ui';
import { InviteTeamCard } from './InviteTeamCard';
import { JoinForm } from './JoinForm';

const REFUSALS = [
  { code: 'invite_unknown', icon: SearchX },
  { code: 'invite_expired', icon: Clock },
  { code: 'invite_revoked', icon: Ban },
  { code: 'invite_used_up', icon: Users },
  { code: 'already_in_league', icon: ShirtIcon },
  { code: 'too_many_unknown_invites', icon: Hourglass },
] as const;

function SignInPrompt({ invite }: { invite: InvitePreview }): ReactNode {
  const { t } = useTranslation('join');
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <InviteTeamCard invite={invite} />
      <Card>
        <Column align="center" gap={12}>
          <Shirt kit={invite.team.kit} shirtNumber={null} size={132} />
          <Text color="textMuted" align="center">
            {t('signInMessage')}
          </Text>
        </Column>
      </Card>
      <Button
        label={t('signIn')}
        onPress={() => navigation.navigate('SignIn', { invitingTeamName: invite.team.name })}
      />
    </ScrollContent>
  );
}

interface InviteViewProps {
  code: string;
  onChangeCode(): void;
}

export function InviteView({ code, onChangeCode }: InviteViewProps): ReactNode {
  const { t } = useTranslation(['join', 'errors', 'common']);
  const { navigate } = useNavigation();
  const { user } = useSession();
  // Each refetch of an unknown code would count toward the caller's hourly limit.
  const query = useApiQuery(
    previewInviteEndpoint,
    { params: { code } },
    { gcTime: 0, refetchOnWindowFocus: false },
  );
  const refusal = REFUSALS.find((candidate) => candidate.code === query.error?.code);
  if (refusal) {
    return (
      <ScrollContent>
        <EmptyState
          icon={refusal.icon}
          title={t(`errors:${refusal.code}`)}
          message={t(`refusal.${refusal.code}`)}
        >
          <Button label={t('otherCode')} onPress={onChangeCode} />
          {user && (
            <Button
              variant="outline"
              label={t('common:goHome')}
              onPress={() => navigate('Tabs', { screen: 'Home' }, { pop: true })}
            />
          )}
        </EmptyState>
      </ScrollContent>
    );
  }
  const skeleton = (
    <>
      <Skeleton height={112} radius={16} />
      <Skeleton height={52} radius={16} />
      <SkeletonRows rowCount={6} />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {(invite) =>
        user ? (
          <JoinForm code={code} invite={invite} onRefused={() => void query.refetch()} />
        ) : (
          <SignInPrompt invite={invite} />
        )
      }
    </QueryView>
  );
}
