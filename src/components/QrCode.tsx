import Svg, {Path} from 'react-native-svg';
import {toQR} from 'toqr';

interface QrCodeProps {
  value: string;
  size: number;
  color: string;
}

/** Draws the dark modules only. The parent provides the light ground and the quiet zone. */
export function QrCode({value, size, color}: QrCodeProps) {
  const modules = toQR(value);
  const sideLength = Math.sqrt(modules.length);
  const path = Array.from(modules, (isDark, index) =>
    isDark
      ? `M${index % sideLength} ${Math.floor(index / sideLength)}h1v1h-1z`
      : '',
  ).join('');
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
      <Path d={path} fill={color} />
    </Svg>
  );
}
