import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../../hooks/account/profile';
import { useCurrentUser } from '../../hooks/account/session';
import { listUnitsOptions } from '../../utils/glucoseUnits';
import { showErrorToast } from '../../utils/toast';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Spinner } from '../common/Spinner';
import { Select } from '../forms/Select';

export function UnitsRow() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();

  return (
    <Select
      label={t('account.units')}
      options={listUnitsOptions()}
      value={user.units}
      onChange={(units) => updateAccount.mutate({ units }, { onError: showErrorToast })}
    >
      <ListRow
        icon="water-outline"
        title={t('account.units')}
        subtitle={t(`readings.units.${user.units}`)}
        trailing={updateAccount.isPending ? <Spinner /> : <Icon name="chevron-down" size={18} />}
      />
    </Select>
  );
}
