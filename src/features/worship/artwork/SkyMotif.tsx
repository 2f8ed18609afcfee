import {Circle, G, Path} from 'react-native-svg';

import type {Motif} from './scenes';

const RAY_ANGLES = Array.from({length: 12}, (_, index) => index * 30);
const HALO_RADII = [16, 23, 30];
const SMALL_STARS = [
  [-38, -8],
  [-27, -24],
  [-20, 5],
  [-6, -28],
  [19, -19],
  [25, 4],
  [38, -12],
] as const;

function SmallStars() {
  return SMALL_STARS.map(([x, y], index) => (
    <Circle key={x} cx={x} cy={y} r={index % 2 ? 0.5 : 0.8} opacity={0.8} />
  ));
}

/** Draws around the origin and inherits its fill. */
export function SkyMotif({motif, color}: {motif: Motif; color: string}) {
  switch (motif) {
    case 'sun':
      return <Circle r={14} />;
    case 'rays':
      return (
        <G>
          {RAY_ANGLES.map(angle => (
            <Path
              key={angle}
              d="M0 0 360 -42V42Z"
              opacity={0.16}
              transform={`rotate(${angle})`}
            />
          ))}
          <Circle r={10} />
        </G>
      );
    case 'halo':
      return (
        <G>
          {HALO_RADII.map(radius => (
            <Circle key={radius} r={radius} opacity={0.16} />
          ))}
          <Circle r={9} />
        </G>
      );
    case 'moon':
      return (
        <G>
          <SmallStars />
          <Circle r={10} />
          <Circle cx={-3} cy={-3} r={2.4} fill="black" opacity={0.08} />
          <Circle cx={4} cy={1} r={1.6} fill="black" opacity={0.08} />
          <Circle cx={-1} cy={5} r={1.2} fill="black" opacity={0.08} />
        </G>
      );
    case 'star':
      return (
        <G>
          <SmallStars />
          <Path d="M0 -16 1.1 -6.6 5 -9 2.6 -5.1 10 -4 2.6 -2.9 5 1 1.1 -1.4 0 12 -1.1 -1.4 -5 1 -2.6 -2.9 -10 -4 -2.6 -5.1 -5 -9 -1.1 -6.6Z" />
        </G>
      );
    case 'birds':
      return (
        <G>
          <Circle cx={6} cy={8} r={10} />
          <Path
            d="M-25 -4q5 -3 8 2q3 -5 8 -4M-9 -13q4 -2 6 2q2 -4 6 -3M11 -10q3 -2 4.5 1.5q1.5 -3 4.5 -2"
            fill="none"
            stroke={color}
            strokeWidth={1.3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      );
    case 'cross':
      return (
        <G>
          <Circle cy={-3} r={18} opacity={0.18} />
          <Path d="M-1.7 -15h3.4v8h7.5v3.4h-7.5V40h-3.4V-3.6h-7.5V-7h7.5Z" />
        </G>
      );
  }
}
