import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotoPicker } from './photoPicker';

jest.mock('expo-image-picker');

it('returns undefined when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto()).toBeUndefined();
});

it('appends the photo to a form by its file URI', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.png', mimeType: 'image/png' }],
  });
  const formData = { append: jest.fn() };

  (await nativePhotoPicker.pickPhoto()).appendTo(formData, 'photo');

  expect(formData.append).toHaveBeenCalledWith('photo', {
    uri: 'file:///a.png',
    name: 'photo',
    type: 'image/png',
  });
});
