import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Each platform's root is imported on demand, since some modules throw when they load on the other.
async function loadRoot() {
  if (Platform.OS !== 'web') {
    return import('./PhoneRoot');
  }
  // The charts need CanvasKit before their modules load.
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./PreviewRoot');
}

const Root = lazy(loadRoot);

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
