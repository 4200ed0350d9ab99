import { formatAuthorName } from '@league/locales';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Icon, ListRow, RowCard, Sheet } from '../../../ui';
import { useHasAcceptedTerms } from '../use-communities';
import { usePostDraft } from '../use-post-draft';
import { DraftCard } from './DraftCard';
import { DraftError, DraftFields, PublishButton } from './DraftFields';
import { TermsForm } from './TermsForm';

interface PostComposerProps {
  user: { id: string; displayName: string | null };
  leagueId: string;
}

/** The prompt above a feed, or the saved draft, and the sheet that either opens. */
export function PostComposer({ user, leagueId }: PostComposerProps): ReactNode {
  const { t, i18n } = useTranslation('community');
  const hasAcceptedTerms = useHasAcceptedTerms();
  const [isOpen, setIsOpen] = useState(false);
  const editor = usePostDraft(user.id, leagueId, () => setIsOpen(false));
  const hasContent = editor.draft.body.trim() !== '' || editor.draft.imageUri !== null;
  const footer = (
    <>
      <DraftError editor={editor} />
      <PublishButton editor={editor} />
    </>
  );
  return (
    <>
      {hasContent && !isOpen ? (
        <DraftCard editor={editor} onEdit={() => setIsOpen(true)} />
      ) : (
        <RowCard>
          <ListRow
            leading={<Avatar name={formatAuthorName(i18n, user)} />}
            title={t('composer.prompt')}
            trailing={<Icon icon={ImagePlus} size={22} color="primary" />}
            onPress={() => setIsOpen(true)}
          />
        </RowCard>
      )}
      {isOpen && (
        <Sheet
          title={t(hasAcceptedTerms ? 'composer.title' : 'terms.title')}
          footer={hasAcceptedTerms && footer}
          onClose={() => setIsOpen(false)}
        >
          {hasAcceptedTerms ? <DraftFields editor={editor} /> : <TermsForm />}
        </Sheet>
      )}
    </>
  );
}
