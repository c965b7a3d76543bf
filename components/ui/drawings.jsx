// The line drawings, on a canvas of 120 × 84. Each takes `highlight`, the props of its filled
// accent shapes, and inherits the stroke from LineArt.

import { Circle, G, Path, Rect } from 'react-native-svg';

const FAINT_OPACITY = 0.5;

export const DRAWINGS = {
  hangboard: (highlight) => (
    <G>
      <Path d="M14 17h20l5 3.5h42l5-3.5h20a10 10 0 0 1 10 10v31a8 8 0 0 1-8 8H12a8 8 0 0 1-8-8V27a10 10 0 0 1 10-10z" />
      <Rect x={12} y={29} width={26} height={9} rx={4.5} />
      <Rect x={44} y={29} width={32} height={9} rx={4.5} />
      <Rect x={82} y={29} width={26} height={9} rx={4.5} />
      <Circle cx={53.5} cy={52} r={4} />
      <Circle cx={66.5} cy={52} r={4} />
      <Rect x={12} y={47.5} width={31} height={9} rx={4.5} {...highlight} />
      <Rect x={77} y={47.5} width={31} height={9} rx={4.5} {...highlight} />
    </G>
  ),
  plate: (highlight) => (
    <G>
      <Rect x={70} y={2} width={13} height={19} rx={6.5} />
      <Path d="M74 17v34M79 17v34" />
      <Circle cx={76.5} cy={54} r={28} />
      <Circle cx={76.5} cy={54} r={19} opacity={FAINT_OPACITY} />
      <Circle cx={76.5} cy={54} r={6.5} {...highlight} />
    </G>
  ),
  repeaters: (highlight) => (
    <G>
      <Path d="M6 62h8V20h17v42h8V20h17v42h8V20h17v42h8V20h17v42h9" />
      <Rect x={67.5} y={24} width={10} height={38} rx={2.5} {...highlight} />
    </G>
  ),
  waves: (highlight) => (
    <G>
      <Path d="M6 64h6c8 0 3-22 12-22h17c9 0 4 22 12 22h14c8 0 3-22 12-22h17c9 0 4 22 12 22h7" />
      <Circle cx={87.5} cy={21} r={9} {...highlight} />
    </G>
  ),
  chart: (highlight) => (
    <G>
      <Path d="M10 6v70h104" opacity={FAINT_OPACITY} />
      <Path d="M19 64l21-13 19 5 19-25 24-16" />
      <Path d="M40 51h.1M59 56h.1M78 31h.1" strokeWidth={8} />
      <Circle cx={102} cy={15} r={7} {...highlight} />
    </G>
  ),
  calendar: (highlight) => (
    <G>
      <Rect x={19} y={12} width={82} height={66} rx={11} />
      <Path d="M19 30h82M39 5v13M81 5v13" />
      <Circle cx={52} cy={45} r={4} opacity={FAINT_OPACITY} />
      <Circle cx={84} cy={45} r={4} opacity={FAINT_OPACITY} />
      <Circle cx={36} cy={63} r={4} opacity={FAINT_OPACITY} />
      <Circle cx={68} cy={63} r={4} opacity={FAINT_OPACITY} />
      <Circle cx={36} cy={45} r={4.5} {...highlight} />
      <Circle cx={68} cy={45} r={4.5} {...highlight} />
      <Circle cx={52} cy={63} r={4.5} {...highlight} />
      <Circle cx={84} cy={63} r={4.5} {...highlight} />
    </G>
  ),
  sliders: (highlight) => (
    <G>
      <Path d="M20 18h80M20 42h80M20 66h80" />
      <Path d="M43 18h.1M56 66h.1" strokeWidth={14} />
      <Circle cx={80} cy={42} r={7} {...highlight} />
    </G>
  ),
  moon: (highlight) => (
    <G>
      <Path d="M72 8a35 35 0 1 0 30 50A29 29 0 0 1 72 8z" {...highlight} />
      <Path d="M104 12v13M97.5 18.5h13M17 18v9M12.5 22.5h9" />
    </G>
  ),
  stopwatch: (highlight) => (
    <G>
      <Circle cx={66} cy={48} r={32} />
      <Path d="M57 4h18M66 4v12M90 25l6-6M66 72v3M39 48h3" />
      <Path d="M66 48V24a24 24 0 0 1 20.8 36z" {...highlight} />
    </G>
  ),
  tapedFinger: (highlight) => (
    <G>
      <Path d="M36 80V24a8 8 0 0 1 16 0v34M52 30V13a8 8 0 0 1 16 0v44M68 30V19a8 8 0 0 1 16 0v39M84 42v-8a8 8 0 0 1 16 0v46M36 72L25 57a7.5 7.5 0 0 0-12 9l10 14" />
      <Rect x={66} y={38} width={20} height={11} rx={3} {...highlight} />
    </G>
  ),
  document: (highlight) => (
    <G>
      <Path d="M38 4h30l20 20v48a8 8 0 0 1-8 8H38a8 8 0 0 1-8-8V12a8 8 0 0 1 8-8zM68 4v14a6 6 0 0 0 6 6h14" />
      <Path d="M42 36h34M42 48h24" opacity={FAINT_OPACITY} />
      <Rect x={41} y={58} width={36} height={9} rx={4.5} {...highlight} />
    </G>
  ),
  warningSign: (highlight) => (
    <G>
      <Path d="M53 10a8 8 0 0 1 14 0l33 56a8 8 0 0 1-7 12H27a8 8 0 0 1-7-12z" />
      <Rect x={56} y={28} width={8} height={26} rx={4} {...highlight} />
      <Circle cx={60} cy={64} r={4.5} {...highlight} />
    </G>
  ),
};
