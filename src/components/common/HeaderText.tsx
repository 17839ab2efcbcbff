import type { ComponentProps } from 'react';
import { Text } from './Text';

/** Text in a fixed header. It scales less than other text, to leave room for the content. */
export function HeaderText(props: ComponentProps<typeof Text>) {
  return <Text testID="header-text" color="onPrimary" maxFontSizeMultiplier={1.4} {...props} />;
}
