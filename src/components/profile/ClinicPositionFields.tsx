import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTimeZoneAt } from '../../hooks/places/towns';
import { formatTimeZone } from '../../utils/format/dates';
import type { Coordinates } from '../../utils/geography';
import { Button } from '../common/Button';
import { Touchable } from '../common/Touchable';
import { ClinicMap } from '../doctors/ClinicMap';
import { Field } from '../forms/Field';
import { PickerValue } from '../forms/PickerValue';
import { PlaceSheet } from '../places/PlaceSheet';
import type { DoctorFormControl } from './doctorForm';

/** The clinic's pin and its time zone, which follows the pin until the doctor corrects it. */
export function ClinicPositionFields({ control }: { control: DoctorFormControl }) {
  const { t } = useTranslation();
  const { field: positionField, fieldState } = useController({ control, name: 'position' });
  const { field: timeZoneField } = useController({ control, name: 'time_zone' });
  // Separate from the pin, so that the map stays still while the pin is adjusted.
  const [mapCenter, setMapCenter] = useState<Coordinates | undefined>(positionField.value);
  const [openSheet, setOpenSheet] = useState<'position' | 'timeZone'>();
  const timeZoneAtPin = useTimeZoneAt(positionField.value).data;
  const timeZone = timeZoneField.value ?? timeZoneAtPin;

  function movePin({ lat, lng }: Coordinates) {
    positionField.onChange({ lat, lng });
  }

  function handlePlaceSelect(place: Coordinates) {
    movePin(place);
    setMapCenter(place);
    timeZoneField.onChange(null);
  }

  return (
    <>
      <Field
        label={t('profile.position')}
        hint={mapCenter && t('profile.positionHint')}
        error={fieldState.error?.message}
      >
        <Button
          label={t(mapCenter ? 'profile.changePlace' : 'profile.choosePlace')}
          icon="location-outline"
          variant="tinted"
          onPress={() => setOpenSheet('position')}
        />
        {mapCenter && (
          <ClinicMap
            position={positionField.value}
            center={mapCenter}
            height={240}
            onPress={movePin}
          />
        )}
      </Field>
      {mapCenter && (
        <Field label={t('profile.timeZone')} hint={t('profile.timeZoneHint')}>
          <Touchable onPress={() => setOpenSheet('timeZone')}>
            <PickerValue
              icon="time-outline"
              text={timeZone ? formatTimeZone(timeZone) : t('profile.timeZoneOfPin')}
            />
          </Touchable>
        </Field>
      )}
      {openSheet === 'position' && (
        <PlaceSheet
          title={t('profile.placeTitle')}
          onTownSelect={handlePlaceSelect}
          onPositionSelect={handlePlaceSelect}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'timeZone' && (
        <PlaceSheet
          title={t('profile.timeZoneTitle')}
          onTownSelect={(town) => timeZoneField.onChange(town.time_zone)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
