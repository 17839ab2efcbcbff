import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

const USER_NUMBERS = [1, 2];

interface UserNumberSheetProps {
  model: string;
  /** Null stands for the records of every user. */
  onChoose: (userNumber: number | null) => void;
  onClose: () => void;
}

export function UserNumberSheet({ model, onChoose, onClose }: UserNumberSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('devices.userNumber.title')} onClose={onClose}>
      <Text color="secondaryText">{t('devices.userNumber.message', { model })}</Text>
      <View>
        {USER_NUMBERS.map((number) => (
          <ListRow
            key={number}
            icon="people-outline"
            title={t('devices.userNumber.option', { number })}
            onPress={() => onChoose(number)}
          />
        ))}
        <ListRow
          icon="person-outline"
          title={t('devices.userNumber.all')}
          onPress={() => onChoose(null)}
        />
      </View>
    </Sheet>
  );
}
