import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const HOUSE_PATH = 'M27 75V45L50 25L73 45V75';
const WAVES_PATH = 'M38 54q6-6 12 0t12 0M38 67q6-6 12 0t12 0';

export function Logo({ size = 76 }: { size?: number }) {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor="#34D399" />
            <Stop offset={1} stopColor="#047857" />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={30} fill={`url(#${gradientId})`} />
        <Path
          d={HOUSE_PATH + WAVES_PATH}
          fill="none"
          stroke="#FFFFFF"
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
