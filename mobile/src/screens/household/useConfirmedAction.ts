import { useMutation } from '@tanstack/react-query';
import { showError } from '../../api/showError';
import { useConfirm } from '../../hooks/useConfirm';

/** Returns the props of a control that asks first, then runs `action` and reports its failure. */
export function useConfirmedAction(
  action: () => Promise<unknown>,
  question: { title: string; message: string; confirmLabel?: string },
) {
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({ mutationFn: action, onError: showError });
  return {
    isLoading: isPending,
    onPress: () => void confirm(question).then((isConfirmed) => isConfirmed && mutate()),
  };
}
