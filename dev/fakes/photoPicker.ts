import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../../src/adapters/photoPicker';

export const fakePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = (await launchImageLibraryAsync()).assets?.[0]?.file;
    return (
      file && {
        uri: URL.createObjectURL(file),
        appendTo: (formData, fieldName) => formData.append(fieldName, file),
      }
    );
  },
};
