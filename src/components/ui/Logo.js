import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

/** Five waveform bars that outline a heart, as `[centerX, top, bottom]`. */
const BARS = [
  [24, 33, 49],
  [37, 24, 61],
  [50, 35, 72],
  [63, 24, 61],
  [76, 33, 49],
];

export function Logo({ size = 48 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Ellipse cx={50} cy={46} rx={46} ry={44} fill={colors.accent} />
      <Path d="M20 76 14 98 44 88Z" fill={colors.accent} />
      {BARS.map(([centerX, top, bottom]) => (
        <Rect
          key={centerX}
          x={centerX - 4}
          y={top}
          width={8}
          height={bottom - top}
          rx={4}
          fill={colors.surface}
        />
      ))}
    </Svg>
  );
}
