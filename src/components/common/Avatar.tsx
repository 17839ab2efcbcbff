import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '../../constants/theme';
import { getInitials } from '../../utils/initials';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['info', 'success', 'violet', 'warning'];

interface AvatarProps {
  name: string;
  photoUri?: string;
  size?: number;
}

export function Avatar({ name, photoUri, size = 48 }: AvatarProps) {
  const initials = getInitials(name);
  const toneIndex = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { color, backgroundColor } = tones[AVATAR_TONES[toneIndex % AVATAR_TONES.length] ?? 'info'];

  return (
    <View
      aria-hidden
      testID="avatar"
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      {initials === '' ? (
        <Icon name="person" size={size * 0.45} color={color} />
      ) : (
        <Text
          variant="item"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      )}
      {photoUri !== undefined && (
        <Image source={photoUri} transition={150} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
