import Svg, { Path } from 'react-native-svg';
import { colors } from '../../constants/theme';

/** A map pin that holds a pulse line. assets/logo.svg is the same mark, for the app icons. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M24 3C14.6 3 7 10.4 7 19.6c0 10.9 12.2 21.9 15.6 24.8a2.2 2.2 0 0 0 2.8 0C28.8 41.5 41 30.5 41 19.6 41 10.4 33.4 3 24 3Z"
        fill={colors.primary}
      />
      <Path
        d="M13 21h5.5l3.2-8 4.6 15 3.2-7H35"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
