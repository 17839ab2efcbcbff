import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

export function AcceptInviteButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="person-add-outline"
      label={t('sharing.patients.add')}
      isInHeader
      onPress={() => navigation.navigate('AcceptInvite')}
    />
  );
}
