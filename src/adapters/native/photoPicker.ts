import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../photoPicker';

declare global {
  // React Native uploads a local file from its URI, which the DOM types do not describe.
  interface FormData {
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto() {
    // Cropping also converts HEIC, which the server cannot decode.
    const { assets } = await launchImageLibraryAsync({
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.7,
    });
    const asset = assets?.[0];
    if (asset === undefined) {
      return undefined;
    }
    const file = { uri: asset.uri, name: 'photo', type: asset.mimeType ?? 'image/jpeg' };
    return { uri: asset.uri, appendTo: (formData, fieldName) => formData.append(fieldName, file) };
  },
};
