import { useTranslation } from 'react-i18next';
import { useServices, type DialogOptions } from '../services/services';

/** Returns a function that asks before a destructive action. Its buttons default to Delete and Cancel. */
export function useConfirm() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (options: Partial<DialogOptions> & { title: string }) =>
    dialogs.confirm({ confirmLabel: t('delete'), cancelLabel: t('cancel'), ...options });
}
