import { deviceResource } from '@alcove/shared/contract/devices';
import type { FieldsOf } from '@alcove/shared/contract/resources';
import { useRecord } from '@alcove/shared/react/syncHooks';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useEditorScreen } from '../../hooks/useEditorScreen';
import { useSubmitChanges } from '../../hooks/useSubmitChanges';
import type { StackScreenProps } from '../../navigation/types';

export function DeviceNameEditorScreen({ route }: StackScreenProps<'DeviceNameEditor'>) {
  const { t } = useTranslation('settings');
  const id = route.params.deviceId;
  const device = useRecord('device', id);
  const submitChanges = useSubmitChanges();
  const form = useForm({
    resolver: zodResolver(deviceResource.fields),
    defaultValues: { name: device?.name ?? '' },
  });
  const onSave = form.handleSubmit(saveName);
  const closeEditor = useEditorScreen({
    title: t('rename'),
    isDirty: form.formState.isDirty,
    onSave,
  });

  async function saveName(fields: FieldsOf<'device'>) {
    if (await submitChanges([{ resource: 'device', id, action: 'update', fields }])) closeEditor();
  }

  return (
    <Screen>
      <FormGroup>
        <TextField
          control={form.control}
          name="name"
          label={t('deviceName')}
          autoFocus
          onSubmitEditing={onSave}
        />
      </FormGroup>
    </Screen>
  );
}
