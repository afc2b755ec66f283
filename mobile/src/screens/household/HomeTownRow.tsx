import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { TownSearch } from '../events/TownSearch';

export function HomeTownRow() {
  const { t } = useTranslation(['weather', 'common']);
  const { homePlace } = useHousehold();
  const [isSearching, setIsSearching] = useState(false);
  const closeSearch = () => setIsSearching(false);

  if (isSearching)
    return <TownSearch savesHomeTown onSelect={closeSearch} onCancel={closeSearch} />;
  return (
    <Row
      label={t('homeTown')}
      detail={t('homeTownDetail')}
      value={homePlace?.name ?? t('common:none')}
      onPress={() => setIsSearching(true)}
    />
  );
}
