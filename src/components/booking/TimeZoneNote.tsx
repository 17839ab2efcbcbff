import { useTranslation } from 'react-i18next';
import { formatTimeZone } from '../../utils/format/dates';
import { differsFromPhoneTime, type Instant } from '../../utils/localTime';
import { IconText } from '../common/IconText';

/** Names the clinic's time zone when the phone's differs at `instant`. */
export function TimeZoneNote({ instant, timeZone }: { instant: Instant; timeZone: string }) {
  const { t } = useTranslation();

  if (!differsFromPhoneTime(instant, timeZone)) {
    return null;
  }
  return (
    <IconText icon="globe-outline">
      {t('booking.timeZoneNote', { timeZone: formatTimeZone(timeZone) })}
    </IconText>
  );
}
