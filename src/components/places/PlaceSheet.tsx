import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Town } from '../../services/schema.generated';
import type { Coordinates } from '../../utils/geography';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { CurrentPositionButton } from './CurrentPositionButton';
import { TownResults } from './TownResults';

const MIN_QUERY_LENGTH = 2;

interface PlaceSheetProps {
  title: string;
  onTownSelect: (town: Town) => void;
  /** Offers the phone's position too. */
  onPositionSelect?: (position: Coordinates) => void;
  onClose: () => void;
}

export function PlaceSheet({ title, onTownSelect, onPositionSelect, onClose }: PlaceSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function handleTownSelect(town: Town) {
    onTownSelect(town);
    onClose();
  }

  function handlePositionSelect(position: Coordinates) {
    onPositionSelect?.(position);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchField placeholder={t('place.typeTown')} onSearch={setText} />
      {text.length >= MIN_QUERY_LENGTH ? (
        <TownResults text={text} onSelect={handleTownSelect} />
      ) : (
        onPositionSelect && <CurrentPositionButton onSelect={handlePositionSelect} />
      )}
    </Sheet>
  );
}
