import {useId} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import {getNoise, getScene, type Scene} from './scenes';
import {SkyMotif} from './SkyMotif';

const WATERLINE_Y = 64;
const RIPPLE_WIDTHS = [22, 15, 9];
/** A wider crop of the square scene would cut off its sun, so the land stretches instead. */
const MAX_CROP_ASPECT_RATIO = 1.65;

/** Returns the outline of one layer of land in the 100 × 100 view box. */
function getLandPath({terrain, seed}: Scene, layerIndex: number): string {
  const baseY = 57 + layerIndex * 11;
  const getY = (pointIndex: number, amplitude: number) => {
    const direction = (pointIndex + layerIndex + seed) % 2 ? 1 : -1;
    const noise = getNoise(seed, layerIndex * 10 + pointIndex);
    return baseY + direction * amplitude * (0.35 + 0.65 * noise);
  };
  const outline =
    terrain === 'peaks'
      ? [0, 1, 2, 3, 4, 5, 6]
          .map(index => `L${index * 20 - layerIndex * 7} ${getY(index, 9)}`)
          .join('')
      : `L0 ${getY(0, 5)}C35 ${getY(0, 17)} 60 ${getY(1, 17)} 100 ${getY(1, 5)}`;
  return `M-20 100${outline}V100Z`;
}

function Land({scene, motifX}: {scene: Scene; motifX: number}) {
  const {land, light} = scene.palette;
  if (scene.terrain !== 'water') {
    return land.map((color, layerIndex) => (
      <Path key={color} d={getLandPath(scene, layerIndex)} fill={color} />
    ));
  }
  return (
    <G>
      <Path d={getLandPath(scene, 0)} fill={land[0]} />
      <Rect y={WATERLINE_Y} width={100} height={40} fill={land[1]} />
      {RIPPLE_WIDTHS.map((width, index) => (
        <Rect
          key={width}
          x={motifX - width / 2}
          y={WATERLINE_Y + 2.5 + index * 3.5}
          width={width}
          height={1.2}
          rx={0.6}
          fill={light}
          opacity={0.6 - index * 0.18}
        />
      ))}
      <Path d={getLandPath(scene, 2.5)} fill={land[2]} />
    </G>
  );
}

interface ArtworkProps {
  trackId: string;
  /** Must give the picture its size. */
  style: StyleProp<ViewStyle>;
  /** The width of the picture divided by its height. */
  aspectRatio?: number;
}

/** A decorative landscape, different for each track. */
export function Artwork({trackId, style, aspectRatio = 1}: ArtworkProps) {
  const gradientId = useId().replaceAll(/\W/g, '');
  const scene = getScene(trackId);
  const {sky, light} = scene.palette;
  const motifX = 42 + getNoise(scene.seed, 99) * 24;
  const scaleX = Math.max(1, aspectRatio / MAX_CROP_ASPECT_RATIO);
  const sceneWidth = 100 * scaleX;
  return (
    <View aria-hidden style={[{overflow: 'hidden'}, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${sceneWidth} 100`}
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={`${gradientId}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.08" stopColor={sky[0]} />
            <Stop offset="0.68" stopColor={sky[1]} />
          </LinearGradient>
          <RadialGradient id={`${gradientId}glow`}>
            <Stop offset="0" stopColor={light} stopOpacity={0.4} />
            <Stop offset="1" stopColor={light} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={sceneWidth} height={100} fill={`url(#${gradientId}sky)`} />
        <G fill={light} transform={`translate(${motifX * scaleX} 42)`}>
          <Circle r={36} fill={`url(#${gradientId}glow)`} />
          <SkyMotif motif={scene.motif} color={light} />
        </G>
        <G transform={`scale(${scaleX} 1)`}>
          <Land scene={scene} motifX={motifX} />
        </G>
      </Svg>
    </View>
  );
}

export function ArtworkTile({trackId, size}: {trackId: string; size: number}) {
  return (
    <Artwork
      trackId={trackId}
      style={{width: size, height: size, borderRadius: size / 4}}
    />
  );
}
