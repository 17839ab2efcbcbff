import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTownSearch } from '../../hooks/places/towns';
import type { Town } from '../../services/schema.generated';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { QueryContent } from '../common/QueryContent';
import { Spinner } from '../common/Spinner';

export function TownResults({ text, onSelect }: { text: string; onSelect: (town: Town) => void }) {
  const { t } = useTranslation();
  const query = useTownSearch(text);

  if (query.data?.length === 0) {
    return (
      <EmptyState icon="map-outline" title={t('place.noTowns')} message={t('place.noTownsHint')} />
    );
  }
  return (
    <QueryContent query={query} placeholder={<Spinner />}>
      {(towns) => (
        <View>
          {towns.map((town) => (
            <ListRow
              key={town.id}
              icon="location-outline"
              title={town.name}
              subtitle={[town.region, town.country].filter(Boolean).join(', ')}
              onPress={() => onSelect(town)}
            />
          ))}
        </View>
      )}
    </QueryContent>
  );
}
