import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useUpdateAccount } from '../../hooks/account/profile';
import { useCurrentUser } from '../../hooks/account/session';
import type { User } from '../../services/schema.generated';
import { showErrorToast } from '../../utils/toast';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface SettingSwitchProps {
  setting: Extract<keyof User, `notify_${string}`>;
  icon: IconName;
}

/** A row that toggles one setting. The whole row is the touch target. */
export function SettingSwitch({ setting, icon }: SettingSwitchProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const isOn = updateAccount.isPending ? updateAccount.variables[setting] : user[setting];

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={updateAccount.isPending}
      onPress={() => updateAccount.mutateAsync({ [setting]: !isOn }).catch(showErrorToast)}
    >
      <ListRow
        icon={icon}
        title={t(`notifications.settings.${setting}.title`)}
        subtitle={t(`notifications.settings.${setting}.hint`)}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
