import Svg, { G, Rect } from 'react-native-svg';

import { usePalette } from '../../contexts/ColorSchemeProvider';

/** A slide with a poll in front of it. */
export function EmptyLibraryIllustration() {
  const palette = usePalette();
  return (
    <Svg width={230} height={152} viewBox="0 0 230 152" aria-hidden>
      <G transform="rotate(-5 94 60)">
        <Rect x={6} y={8} width={176} height={104} rx={14} fill={palette.accentTint} />
        <Rect x={24} y={28} width={90} height={12} rx={6} fill={palette.accent} />
        <Rect x={24} y={50} width={56} height={8} rx={4} fill={palette.accent} opacity={0.4} />
      </G>
      <Rect
        x={102}
        y={74}
        width={124}
        height={74}
        rx={16}
        fill={palette.raisedSurface}
        stroke={palette.line}
      />
      <Rect x={118} y={91} width={42} height={8} rx={4} fill={palette.mutedBar} />
      <Rect x={118} y={107} width={91} height={8} rx={4} fill={palette.accent} />
      <Rect x={118} y={123} width={57} height={8} rx={4} fill={palette.mutedBar} />
    </Svg>
  );
}
