import { listItemResource } from '@alcove/shared/contract/lists';
import type { ListItem } from '@alcove/shared/lists/positions';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/FormGroup';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';
import type { ItemActions } from './useItemActions';

const formSchema = listItemResource.fields.pick({ text: true });

interface ItemSheetProps {
  item: ListItem;
  actions: ItemActions;
  onClose: () => void;
}

/** Edits, moves or deletes one item. Dismissing the sheet keeps the typed text. */
export function ItemSheet({ item, actions, onClose }: ItemSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { text: item.text } });

  const saveItem = (offset = 0) =>
    form.handleSubmit(async ({ text }) => {
      if (text !== item.text && !(await actions.renameItem(item, text))) return;
      if (offset !== 0) actions.moveItem(item, offset);
      onClose();
    })();

  function dismissSheet() {
    if (form.getValues('text').trim() === '') onClose();
    else void saveItem();
  }

  function deleteItem() {
    onClose();
    void actions.deleteItem(item);
  }

  return (
    <Sheet title={t('items.editTitle')} onClose={dismissSheet}>
      <View style={styles.content}>
        <FormGroup>
          <TextField
            control={form.control}
            name="text"
            label={t('items.text')}
            enterKeyHint="done"
            onSubmitEditing={() => saveItem()}
          />
        </FormGroup>
        <FormGroup>
          <Row
            label={t('items.moveUp')}
            leading={<Icon name="arrow-up" />}
            trailing={null}
            onPress={() => saveItem(-1)}
          />
          <Row
            label={t('items.moveDown')}
            leading={<Icon name="arrow-down" />}
            trailing={null}
            onPress={() => saveItem(1)}
          />
          <Row
            label={t('items.delete')}
            labelColor="danger"
            leading={<Icon name="trash-outline" color="danger" />}
            trailing={null}
            onPress={deleteItem}
          />
        </FormGroup>
        <Button label={t('common:done')} onPress={() => saveItem()} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: spacing.md } });
