import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useConfirm } from '../../hooks/useConfirm';
import { useClearHistory } from './useHistory';
import { useMuteSetting } from './useMuteSetting';

export function ChatActions({ deviceId, onMute }: { deviceId: string; onMute: () => void }) {
  const { t } = useTranslation('assistant');
  const { isMuted, toggleMute } = useMuteSetting();
  const { mutate: clearHistory } = useClearHistory(deviceId);
  const confirm = useConfirm();

  function pressMute(): void {
    if (!isMuted) onMute();
    toggleMute();
  }

  async function confirmClear(): Promise<void> {
    if (
      await confirm({
        title: t('clear.title'),
        message: t('clear.message'),
        confirmLabel: t('clear.confirm'),
      })
    )
      clearHistory();
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon={isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
        label={t(isMuted ? 'voice.unmute' : 'voice.mute')}
        onPress={pressMute}
      />
      <IconButton
        icon="trash-outline"
        label={t('clear.label')}
        onPress={() => void confirmClear()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
