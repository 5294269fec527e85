import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fixedColors } from '../styles/designTokens';

export function Logo({ size = 56 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Cuelight" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={fixedColors.brandBlue} />
        <Path
          d="M32.5 15.5a12 12 0 1 0 0 17"
          fill="none"
          stroke={fixedColors.white}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
        <Circle cx={35} cy={24} r={4} fill={fixedColors.brandAmber} />
      </Svg>
    </View>
  );
}
