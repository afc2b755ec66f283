import { useHasFeature, useHousehold, useRecords, useTier } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { FormGroup } from '../../components/FormGroup';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/useIsOwner';
import type { StackScreenProps } from '../../navigation/types';
import { CalendarSyncRow } from '../calendarSync/CalendarSyncRow';
import { SUGGESTIONS_HEIGHT } from '../events/PlaceSuggestions';
import { AccountGroup } from './AccountGroup';
import { HomeTownRow } from './HomeTownRow';
import { InviteGroup } from './InviteGroup';
import { MemberGroup } from './MemberGroup';
import { DeleteHouseholdGroup, LeaveHouseholdGroup } from './MembershipGroups';
import { getCountryName, getTimeZoneCity } from './regions';

export function HouseholdScreen({ navigation }: StackScreenProps<'Household'>) {
  const { t } = useTranslation(['household', 'common']);
  const { name, timeZone, country } = useHousehold();
  const isOwner = useIsOwner();
  const tier = useTier();
  const hasWeather = useHasFeature('weather');
  const isAlone = useRecords('member').length === 1;
  const hasDevices = useRecords('device').length > 0;
  const regionNames = [getTimeZoneCity(timeZone), country && getCountryName(country)];

  return (
    <Screen bottomOffset={SUGGESTIONS_HEIGHT}>
      <FormGroup>
        <Row
          leading={<IconTile name="home-outline" />}
          label={name}
          detail={regionNames.filter(Boolean).join(' · ')}
          onPress={isOwner ? () => navigation.navigate('HouseholdEditor') : undefined}
        />
        <Row
          label={t('plan')}
          value={t(`common:tiers.${tier}`)}
          onPress={() => navigation.navigate('Paywall', {})}
        />
        <CalendarSyncRow />
        {hasWeather && <HomeTownRow />}
        {isAlone && !hasDevices && (
          <Row label={t('join.another')} onPress={() => navigation.navigate('JoinHousehold', {})} />
        )}
      </FormGroup>
      <MemberGroup />
      {isOwner && <InviteGroup />}
      <AccountGroup />
      {isOwner ? <DeleteHouseholdGroup /> : <LeaveHouseholdGroup />}
    </Screen>
  );
}
