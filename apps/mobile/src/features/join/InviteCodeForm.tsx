import { formatInviteCode, parseInviteCode } from '@league/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useDevice } from '../../services/services-context';
import { Button, EmptyState, Row, ScrollContent, TextField } from '../../ui';

interface InviteCodeFormProps {
  text: string;
  onChangeText(text: string): void;
  onSubmit(code: string): void;
}

export function InviteCodeForm({ text, onChangeText, onSubmit }: InviteCodeFormProps): ReactNode {
  const { t } = useTranslation(['join', 'common']);
  const { sharing } = useDevice();
  const [isInvalid, setIsInvalid] = useState(false);

  /** Shortens a pasted link to its code. */
  function changeText(nextText: string): void {
    const code = parseInviteCode(nextText);
    setIsInvalid(false);
    onChangeText(code ? formatInviteCode(code) : nextText);
  }

  function submitText(submittedText: string): void {
    const code = parseInviteCode(submittedText);
    if (code) onSubmit(code);
    else setIsInvalid(true);
  }

  return (
    <ScrollContent>
      <EmptyState icon={Ticket} title={t('codeTitle')} message={t('codeMessage')}>
        <TextField
          label={t('code')}
          value={text}
          error={isInvalid ? t('codeInvalid') : null}
          isCode
          style={styles.input}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
        />
        <Row gap={8}>
          <Button
            grow
            variant="outline"
            icon={ClipboardPaste}
            label={t('paste')}
            onPress={async () => submitText(await sharing.readClipboard())}
          />
          <Button grow label={t('common:continue')} onPress={() => submitText(text)} />
        </Row>
      </EmptyState>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ input: { letterSpacing: 3 } });
