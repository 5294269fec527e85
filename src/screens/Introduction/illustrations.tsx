import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { usePalette } from '../../contexts/ColorSchemeProvider';
import { fixedColors, palettes } from '../../styles/designTokens';

const CANVAS_WIDTH = 300;
const CANVAS_HEIGHT = 240;
const MAX_SHARE_OF_WINDOW_HEIGHT = 0.34;

function Canvas({ children }: { children: ReactNode }) {
  const height = Math.min(CANVAS_HEIGHT, useWindowDimensions().height * MAX_SHARE_OF_WINDOW_HEIGHT);
  return (
    <View aria-hidden>
      <Svg
        width={(height * CANVAS_WIDTH) / CANVAS_HEIGHT}
        height={height}
        viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      >
        {children}
      </Svg>
    </View>
  );
}

interface ColumnsProps {
  x: number;
  baseline: number;
  width: number;
  heights: number[];
  color: string;
  tallestColor: string;
}

function Columns({ x, baseline, width, heights, color, tallestColor }: ColumnsProps) {
  return heights.map((height, index) => (
    <Rect
      key={index}
      x={x + index * width * 1.45}
      y={baseline - height}
      width={width}
      height={height}
      rx={width / 5}
      fill={height === Math.max(...heights) ? tallestColor : color}
    />
  ));
}

/** A slide on a screen, and the same slide on the remote. */
export function RemoteIllustration() {
  const palette = usePalette();
  const remote = palettes.dark;
  return (
    <Canvas>
      <Rect x={8} y={16} width={240} height={148} rx={16} fill={palette.accentTint} />
      <Rect x={30} y={38} width={92} height={10} rx={5} fill={palette.accent} />
      <Columns
        x={30}
        baseline={144}
        width={21}
        heights={[18, 30, 44, 60, 82]}
        color={palette.accent}
        tallestColor={fixedColors.brandAmber}
      />
      <Rect
        x={190}
        y={62}
        width={100}
        height={172}
        rx={18}
        fill={remote.page}
        stroke={remote.line}
        strokeWidth={2}
      />
      <Rect x={200} y={78} width={80} height={48} rx={6} fill={palettes.light.accentTint} />
      <Columns
        x={211}
        baseline={119}
        width={8.5}
        heights={[7, 12, 18, 24, 33]}
        color={fixedColors.brandBlue}
        tallestColor={fixedColors.brandAmber}
      />
      <Rect x={200} y={138} width={70} height={5} rx={2.5} fill={remote.mutedBar} />
      <Rect x={200} y={149} width={48} height={5} rx={2.5} fill={remote.mutedBar} />
      <Rect x={200} y={192} width={80} height={30} rx={15} fill={remote.accent} />
      <Path
        d="M237 200l7 7-7 7"
        fill="none"
        stroke={remote.onAccent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Canvas>
  );
}

/** Poll results, and an upvoted question. */
export function PollIllustration() {
  const palette = usePalette();
  return (
    <Canvas>
      <Rect x={8} y={16} width={240} height={164} rx={16} fill={palette.accentTint} />
      <Rect x={30} y={38} width={132} height={10} rx={5} fill={palette.text} />
      {[58, 148, 84].map((barWidth, index) => (
        <G key={barWidth} transform={`translate(30 ${70 + index * 28})`}>
          <Rect width={196} height={14} rx={7} fill={palette.page} />
          <Rect
            width={barWidth}
            height={14}
            rx={7}
            fill={index === 1 ? palette.accent : palette.mutedBar}
          />
        </G>
      ))}
      <Rect
        x={96}
        y={156}
        width={196}
        height={70}
        rx={16}
        fill={palette.raisedSurface}
        stroke={palette.line}
        strokeWidth={1.5}
      />
      <Rect x={110} y={170} width={42} height={42} rx={12} fill={fixedColors.brandAmber} />
      <Path
        d="M122 195l9-9 9 9"
        fill="none"
        stroke={palettes.light.text}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={164} y={178} width={110} height={8} rx={4} fill={palette.text} />
      <Rect x={164} y={196} width={72} height={8} rx={4} fill={palette.mutedBar} />
    </Canvas>
  );
}

/** Engagement by slide, and a recording. */
export function SummaryIllustration() {
  const palette = usePalette();
  return (
    <Canvas>
      <Rect x={52} y={16} width={240} height={164} rx={16} fill={palette.accentTint} />
      <Rect x={74} y={38} width={84} height={10} rx={5} fill={palette.text} />
      <Columns
        x={74}
        baseline={142}
        width={14}
        heights={[16, 30, 24, 44, 36, 56, 84, 50, 38, 60]}
        color={palette.mutedBar}
        tallestColor={palette.accent}
      />
      <Rect
        x={8}
        y={156}
        width={196}
        height={70}
        rx={16}
        fill={palette.raisedSurface}
        stroke={palette.line}
        strokeWidth={1.5}
      />
      <Circle cx={43} cy={191} r={21} fill={palette.accent} />
      <Path d="M37 181l17 10-17 10z" fill={palette.onAccent} />
      <Rect x={78} y={188} width={108} height={6} rx={3} fill={palette.line} />
      <Rect x={78} y={188} width={64} height={6} rx={3} fill={palette.accent} />
      <Circle cx={142} cy={191} r={8} fill={fixedColors.brandAmber} />
    </Canvas>
  );
}
