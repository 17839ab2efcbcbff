import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TabHeader } from '../../components/common/TabHeader';
import { PlaceSheet } from '../../components/places/PlaceSheet';
import { FilterBar } from '../../components/search/FilterBar';
import { NoResults } from '../../components/search/NoResults';
import { OriginButton } from '../../components/search/OriginButton';
import { SearchResults } from '../../components/search/SearchResults';
import { useCurrentUser } from '../../hooks/account/session';
import { useNow } from '../../hooks/common/useNow';
import { useDoctorSearch, type DoctorSearchParams } from '../../hooks/doctors/queries';
import { useSearchOrigin } from '../../hooks/places/searchOrigin';
import type { ScreenProps } from '../../navigation/types';
import { getLocalDate, type LocalDate } from '../../utils/localTime';
import { getPlaceTimeZone } from '../../utils/place';

const DEFAULT_FILTERS: DoctorSearchParams = { radius_km: 25 };

function removePastDate(filters: DoctorSearchParams, today: LocalDate): DoctorSearchParams {
  const isPast = filters.date !== undefined && filters.date < today;
  return isPast ? { ...filters, date: undefined } : filters;
}

export function DoctorSearchScreen({ navigation }: ScreenProps<'DoctorSearch'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { origin, isOriginLoaded, setOrigin } = useSearchOrigin();
  const [text, setText] = useState('');
  const [chosenFilters, setChosenFilters] = useState(DEFAULT_FILTERS);
  const [isPlaceSheetOpen, setIsPlaceSheetOpen] = useState(false);
  const filters = removePastDate(chosenFilters, getLocalDate(useNow(), getPlaceTimeZone(origin)));
  const params = {
    ...filters,
    q: text,
    lat: origin?.lat,
    lng: origin?.lng,
    radius_km: origin && filters.radius_km,
  };
  const query = useDoctorSearch(params, isOriginLoaded);

  const changeFilters = (changes: DoctorSearchParams) =>
    setChosenFilters({ ...filters, ...changes });
  const openPlaceSheet = () => setIsPlaceSheetOpen(true);

  function renderBanner() {
    if (user.role === 'doctor') {
      const openOwnProfile = () => navigation.navigate('DoctorProfile', { doctorId: user.id });
      return (
        <Banner
          tone="info"
          icon="eye-outline"
          title={t('search.ownProfile')}
          onPress={openOwnProfile}
        />
      );
    }
    if (isOriginLoaded && origin === undefined) {
      return (
        <Banner
          tone="info"
          icon="navigate"
          title={t('search.chooseOrigin')}
          onPress={openPlaceSheet}
        />
      );
    }
    return null;
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('search.title')}
          overline={<OriginButton origin={origin} onPress={openPlaceSheet} />}
          searchField={<SearchField placeholder={t('search.placeholder')} onSearch={setText} />}
        />
      }
    >
      <SearchResults
        query={query}
        filterBar={
          <FilterBar
            filters={filters}
            origin={origin}
            onChange={changeFilters}
            onOriginRequest={openPlaceSheet}
          />
        }
        banner={renderBanner()}
        emptyState={<NoResults params={params} onChange={changeFilters} />}
      />
      {isPlaceSheetOpen && (
        <PlaceSheet
          title={t('search.originTitle')}
          onTownSelect={setOrigin}
          onPositionSelect={setOrigin}
          onClose={() => setIsPlaceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
