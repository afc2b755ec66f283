import { useMemo } from 'react';
import { useApi } from '../../api/ApiProvider';
import type { Billing } from '../../services/billing';
import { useServices } from '../../services/services';

export function useBilling(): Billing {
  const { createBilling } = useServices();
  const api = useApi();
  return useMemo(() => createBilling(api), [createBilling, api]);
}
