import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext';
import { showErrorToast } from '../../utils/toast';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import type { DoctorFormControl } from './doctorForm';

interface PhotoFieldProps {
  control: DoctorFormControl;
  savedPhotoUri?: string;
}

export function PhotoField({ control, savedPhotoUri }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { photoPicker } = useAdapters();
  const { field } = useController({ control, name: 'photo' });
  const name = useWatch({ control, name: 'name' });
  const photoUri = field.value?.uri ?? savedPhotoUri;

  function handlePress() {
    photoPicker.pickPhoto().then((photo) => photo && field.onChange(photo), showErrorToast);
  }

  return (
    <Row gap="lg" canWrap>
      <Avatar name={name} photoUri={photoUri} size={80} />
      <Button
        label={t(photoUri ? 'profile.changePhoto' : 'profile.addPhoto')}
        icon="image-outline"
        variant="tinted"
        isCompact
        onPress={handlePress}
      />
    </Row>
  );
}
