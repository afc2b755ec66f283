import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useApi } from '../../api/ApiProvider';
import { signOut } from '../../api/signOut';
import { ArchMark } from '../../components/ArchMark';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { ToastHost } from '../../components/ToastHost';
import { useOpenPendingInvite } from '../../hooks/useOpenPendingInvite';
import type { StackScreenProps } from '../../navigation/types';
import { useServices } from '../../services/services';
import { useSessionStore } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { deleteAccount } from './deleteAccount';
import { useConfirmedAction } from './useConfirmedAction';

const MARK_SIZE = 72;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation('household');
  const api = useApi();
  const services = useServices();
  const email = useSessionStore((state) => state.session?.user.email);
  const accountDeletion = useConfirmedAction(() => deleteAccount(api), {
    title: t('deleteAccount.title'),
    message: t('deleteAccount.withoutHousehold'),
  });
  useOpenPendingInvite();

  return (
    <SafeAreaView edges={['top']} style={styles.page}>
      <Screen>
        <View style={styles.introduction}>
          <ArchMark size={MARK_SIZE} />
          <Text role="heading" variant="display" centered>
            {t('welcome.title')}
          </Text>
          <Text color="secondary" centered>
            {t('welcome.message')}
          </Text>
        </View>
        <Button label={t('create.open')} onPress={() => navigation.navigate('CreateHousehold')} />
        <Button
          variant="secondary"
          label={t('join.title')}
          onPress={() => navigation.navigate('JoinHousehold', {})}
        />
        <View style={styles.account}>
          <Text variant="hint" color="secondary" centered>
            {t('welcome.signedInAs', { email })}
          </Text>
          <View style={styles.links}>
            <Button variant="link" label={t('signOut.label')} onPress={() => signOut(services)} />
            <Button variant="link" label={t('deleteAccount.label')} {...accountDeletion} />
          </View>
        </View>
      </Screen>
      <ToastHost />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.inset,
    padding: spacing.md,
  },
  account: { marginTop: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
