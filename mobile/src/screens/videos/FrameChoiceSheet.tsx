import type { RecordOf } from '@alcove/shared/contract/resources';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../theme';

interface FrameChoiceSheetProps {
  frames: RecordOf<'device'>[];
  initialFrameId: string;
  videoCount: number;
  onSend: (frameIds: string[]) => void;
  onClose: () => void;
}

export function FrameChoiceSheet({
  frames,
  initialFrameId,
  videoCount,
  onSend,
  onClose,
}: FrameChoiceSheetProps) {
  const { t } = useTranslation('videos');
  const [selection, setSelection] = useState({ [initialFrameId]: true });
  const frameIds = frames.map(({ id }) => id).filter((id) => selection[id]);

  return (
    <Sheet title={t('send.title', { count: videoCount })} onClose={onClose}>
      {frames.map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={name}
          value={frameIds.includes(id)}
          onChange={(isSelected) => setSelection({ ...selection, [id]: isSelected })}
        />
      ))}
      <Button
        label={t('send.confirm')}
        disabled={frameIds.length === 0}
        onPress={() => onSend(frameIds)}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.inset, marginTop: spacing.md },
});
