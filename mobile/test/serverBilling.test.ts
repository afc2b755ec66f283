import { startTrialEndpoint } from '@alcove/shared/contract/billing';
import { describeError } from '../src/api/describeError';
import { createServerBilling } from '../src/services/billing';

function createApi(trialDayCount: number) {
  return { call: jest.fn().mockResolvedValue([{ trialDayCount }]) };
}

test('a purchase starts the trial while the household has one left', async () => {
  const api = createApi(14);
  await createServerBilling(api).purchase('ai', 'year');
  expect(api.call).toHaveBeenLastCalledWith(startTrialEndpoint, {
    body: { tier: 'ai', period: 'year' },
  });
});

test('after the trial a purchase says that no store is connected', async () => {
  const purchase = createServerBilling(createApi(0)).purchase('ai', 'year');
  expect(await purchase.catch(describeError)).toMatch(/^No store is connected/);
});
