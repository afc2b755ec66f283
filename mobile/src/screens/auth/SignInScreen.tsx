import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ArchMark } from '../../components/ArchMark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useInviteStore } from '../../store/inviteStore';
import { colors, spacing } from '../../theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

const MARK_SIZE = 72;

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isInvited = useInviteStore(({ token }) => token !== null);

  function handleCodeSent(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <Screen>
        <View style={styles.content}>
          <View style={styles.brand}>
            <ArchMark size={MARK_SIZE} color="onAccent" />
            <Text role="heading" variant="display" color="onAccent">
              {t('common:appName')}
            </Text>
            <Text color="onAccent" centered style={styles.message}>
              {isCodeSent ? t('codeSent', { email }) : t(isInvited ? 'invited' : 'tagline')}
            </Text>
          </View>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
          )}
        </View>
      </Screen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.accent },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  message: { alignSelf: 'stretch' },
});
