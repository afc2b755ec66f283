import { albumResource } from '@alcove/shared/contract/albums';
import type { Album } from '@alcove/shared/photos/photoSources';
import { useRecords, useSyncClient } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import type { StackScreenProps } from '../../navigation/types';

export function AlbumEditorScreen({ route: { params } }: StackScreenProps<'AlbumEditor'>) {
  const { t } = useTranslation(['albums', 'common']);
  const { copy } = useSyncClient();
  const devices = sortByText(useRecords('device'), ({ name }) => name);
  const frames = devices.filter(({ type }) => type === 'frame');
  const [album] = useState(() =>
    'albumId' in params ? copy.get('album', params.albumId) : undefined,
  );
  const form = useForm({
    resolver: zodResolver(albumResource.fields),
    defaultValues: album ?? { name: '', deviceIds: 'deviceId' in params ? [params.deviceId] : [] },
  });
  const { field: deviceIds } = useController({ control: form.control, name: 'deviceIds' });
  const { confirmDeletion } = useRecordEditor('album', {
    title: t(album ? 'edit' : 'new'),
    form,
    record: album,
  });

  function setFrameSelected(frameId: string, isSelected: boolean) {
    const otherIds = deviceIds.value.filter((id) => id !== frameId);
    deviceIds.onChange(isSelected ? [...otherIds, frameId] : otherIds);
  }

  function deleteAlbum({ id, name }: Album) {
    const count = copy.get('album', id)?.photoCount ?? 0;
    return confirmDeletion({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count }),
    });
  }

  return (
    <Screen>
      <FormGroup>
        <TextField
          control={form.control}
          name="name"
          label={t('common:name')}
          placeholder={t('namePlaceholder')}
          autoFocus={!album}
        />
      </FormGroup>
      <FormGroup label={t('frames')}>
        {frames.map(({ id, name }) => (
          <SwitchRow
            key={id}
            label={name}
            value={deviceIds.value.includes(id)}
            onChange={(isSelected) => setFrameSelected(id, isSelected)}
          />
        ))}
      </FormGroup>
      {album && (
        <Button variant="destructive" label={t('delete')} onPress={() => deleteAlbum(album)} />
      )}
    </Screen>
  );
}
