import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, Path, RadialGradient, Stop} from 'react-native-svg';

/** Ridges before a dawn glow, along the bottom edge of the parent. */
export function MountainBackdrop({height = 130}: {height?: number}) {
  const glowId = useId().replaceAll(/\W/g, '');
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height,
        pointerEvents: 'none',
      }}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 130"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0" stopColor="#fbbf24" stopOpacity={0.6} />
            <Stop offset="0.5" stopColor="#fb7185" stopOpacity={0.2} />
            <Stop offset="1" stopColor="#fb7185" stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx={285} cy={105} rx={200} ry={105} fill={`url(#${glowId})`} />
        <Path
          d="M0 78 44 50 82 70 148 24 186 58 214 46 284 92 340 60 390 82V130H0Z"
          fill="#1e1b4b"
          fillOpacity={0.5}
        />
        <Path
          d="M0 104 62 80 128 102 204 74 282 106 338 90 390 100V130H0Z"
          fill="#0f0a1e"
          fillOpacity={0.55}
        />
      </Svg>
    </View>
  );
}
