import {
  CALENDAR_REQUEST_TIMEOUT_MS,
  chooseCalendarEndpoint,
  type CalendarChoice,
  type ConnectionDetails,
} from '@alcove/shared/contract/calendarConnections';
import { useRecords } from '@alcove/shared/react/syncHooks';
import { sortByText } from '@alcove/shared/text/names';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/ApiProvider';
import { FormGroup } from '../../components/FormGroup';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { colors } from '../../theme';
import { Swatch } from '../categories/Swatch';
import { useConnectionMutation } from './useConnectionMutation';

interface CalendarChoicesProps {
  connectionId: string;
  calendar: ConnectionDetails['calendars'][number];
  disabled: boolean;
}

/** Returns one choice's value, which is the requested one while it saves, and its setter. */
function useChoice<Name extends keyof CalendarChoice>(
  { connectionId, calendar }: CalendarChoicesProps,
  name: Name,
) {
  const api = useApi();
  const { mutate, isPending, variables } = useConnectionMutation({
    // One scope sends quick changes in the order in which they were made.
    scope: { id: calendar.id },
    mutationFn: (value: CalendarChoice[Name]) =>
      api.call(chooseCalendarEndpoint, {
        params: { id: connectionId, calendarId: calendar.id },
        body: { [name]: value },
        timeoutMs: CALENDAR_REQUEST_TIMEOUT_MS,
      }),
  });
  return [isPending ? variables : calendar[name], mutate] as const;
}

export function CalendarChoices(props: CalendarChoicesProps) {
  const { calendar, disabled } = props;
  const { t } = useTranslation(['calendarSync', 'common']);
  const categories = sortByText(useRecords('category'), ({ name }) => name);
  const [isShown, setIsShown] = useChoice(props, 'isShown');
  const [categoryId, setCategoryId] = useChoice(props, 'categoryId');
  const options = [{ id: null, name: t('common:none'), color: colors.control }, ...categories].map(
    ({ id, name, color }) => ({ value: id, label: name, leading: <Swatch color={color} /> }),
  );

  return (
    <FormGroup>
      <SwitchRow label={calendar.name} value={isShown} disabled={disabled} onChange={setIsShown} />
      {isShown && (
        <SelectRow
          label={t('connection.category')}
          options={options}
          value={categories.some(({ id }) => id === categoryId) ? categoryId : null}
          disabled={disabled}
          onChange={setCategoryId}
        />
      )}
    </FormGroup>
  );
}
