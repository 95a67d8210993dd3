import Svg, { Circle, G, Rect } from 'react-native-svg';

const SPOKE_ANGLES = [0, 72, 144, 216, 288];

/** The hub with five spokes, as in assets/logo.svg. */
export function Logo({ size, color }) {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" fill={color} aria-hidden>
      <Circle r="16" />
      {SPOKE_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Rect x="-3" y="-38" width="6" height="38" />
          <Circle cy="-38" r="9.5" />
        </G>
      ))}
    </Svg>
  );
}
