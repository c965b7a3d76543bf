// The drawings of the set-up guide, on a canvas of 320 × 250. `paints` is described in
// SetupIllustration.

import { Circle, G, Path, Rect } from 'react-native-svg';
import { drawClimberFromFront, drawClimberFromSide, drawMirrored } from './climberDrawings';

function drawPlate(paints, { x, y, radius }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={radius} {...paints.highlight} />
      <Circle r={radius - 6} {...paints.onHighlight} {...paints.faint} />
      <Circle r={3} {...paints.onHighlight} {...paints.opaque} />
      <Path d={`M0 0V${-radius}`} {...paints.onHighlight} />
    </G>
  );
}

function drawPulleyWheel(paints, x) {
  return (
    <G transform={`translate(${x} 74)`}>
      <Circle r={11} />
      <Path d="M0-26v8" />
      <Rect x={-3.5} y={-18} width={7} height={22} rx={3.5} {...paints.opaque} />
    </G>
  );
}

function drawPulley(paints) {
  return (
    <G>
      <G transform="translate(-24 0)">
        {drawClimberFromSide(paints, 'hanging')}
        <Rect x={94} y={132} width={27} height={7} rx={3} {...paints.solid} />
        <Path d="M98 163l23-5" strokeWidth={5} />
        <Path d="M117 158l5-9" />
        <Rect x={120} y={134} width={7} height={16} rx={3.5} {...paints.opaque} />
        <Path d="M125 137L163 68a13 13 0 0 1 11-7h80a13 13 0 0 1 13 13v66" {...paints.cord} />
        {drawPulleyWheel(paints, 174)}
        {drawPulleyWheel(paints, 254)}
        <Rect x={262} y={138} width={10} height={18} rx={5} />
        <Path d="M267 153v12" />
        {drawPlate(paints, { x: 267, y: 188, radius: 24 })}
        <Path d="M148 122l14-26M153 99l9-3 2 9M285 94v28M279 115l6 7 6-7" {...paints.faint} />
      </G>
      <Path d="M24 242h272" {...paints.faint} />
    </G>
  );
}

function drawScale(paints) {
  return (
    <G>
      <G transform="translate(-24 0)">
        {drawClimberFromSide(paints, 'standing')}
        <Rect x={84} y={230} width={58} height={11} rx={4} {...paints.highlight} />
      </G>
      <Path d="M126 230l46-26" strokeDasharray="1 6" {...paints.faint} />
      <G transform="translate(224 0)">
        <Rect x={-50} y={100} width={100} height={108} rx={18} {...paints.shaded} />
        <Path d="M-26 134a26 24 0 0 1 52 0z" {...paints.highlight} />
        <Path
          d="M0 133l-9-14M0 113v4M12 116l-2 4M20 125l-4 2M-20 125l4 2"
          {...paints.onHighlight}
        />
        {drawMirrored(
          <Path d="M-17 144c-9 0-14 10-13 21c1 9 4 14 4 23c0 12 16 12 16 0c0-8-3-12-1-20c3-10 4-24-6-24z" />,
        )}
      </G>
      <Path d="M24 242h272" {...paints.faint} />
    </G>
  );
}

function drawHarness(paints) {
  return (
    <G>
      <G transform="translate(160 0)">
        {drawClimberFromFront(paints)}
        <Rect x={-18} y={132} width={36} height={7} rx={3} {...paints.solid} />
        {drawMirrored(<Path d="M-23 158q8 7 17 6" strokeWidth={5} />)}
        <Rect x={-3} y={134} width={6} height={14} rx={3} {...paints.opaque} />
        <Rect x={-4} y={145} width={8} height={15} rx={4} {...paints.opaque} {...paints.cord} />
        <Path d="M0 160v28" {...paints.cord} />
        {drawPlate(paints, { x: 0, y: 205, radius: 18 })}
      </G>
      <Path d="M24 242h272" {...paints.faint} />
    </G>
  );
}

function drawHalfCrimp(paints) {
  return (
    <G>
      <Path
        d="M226 14h30a8 8 0 0 1 8 8v112a8 8 0 0 1-8 8h-63a14 14 0 0 1-14-14V85a7 7 0 0 1 7-7h32V22a8 8 0 0 1 8-8z"
        {...paints.shaded}
      />
      <Path d="M178 88v-3a8 8 0 0 1 8-8h33v11z" {...paints.highlight} />
      <Path d="M97 50C100 39 109 36 119 37L166 42 201 46C208 47 212 52 211 62" {...paints.faint} />
      <Path
        d="M92 242C94 228 96 216 94 204C90 180 80 152 83 130L90 66C91 52 99 45 112 46L162 50 198 53C215 55 216 76 199 76L166 77C152 80 138 80 124 78C127 94 126 108 123 122C132 134 133 146 132 156C138 152 142 143 145 133C150 119 168 123 165 138C163 156 158 170 151 181C146 192 140 200 138 210L140 242"
        {...paints.opaque}
      />
      <Path d="M188 53c0 6 3 8 8 8h13M157 126c-3 6-3 11-1 14l8 2" />
      <Path
        d="M166 77v-9M124 78l-5-4M123 122l-9 1M132 156c-8 7-13 18-13 32M112 210c7 3 17 3 26 0"
        {...paints.faint}
      />
      <Path d="M104 110l3-49 50 3" {...paints.cord} />
      <Circle cx={107} cy={61} r={4.5} {...paints.highlight} />
    </G>
  );
}

/** `markers` holds the `[x, y]` position of the number of each instruction. */
export const SETUP_DRAWINGS = {
  pulley: {
    drawShapes: drawPulley,
    markers: [
      [190, 84],
      [124, 150],
      [286, 188],
    ],
  },
  scale: {
    drawShapes: drawScale,
    markers: [
      [40, 224],
      [76, 28],
      [224, 82],
    ],
  },
  harness: {
    drawShapes: drawHarness,
    markers: [
      [198, 134],
      [216, 196],
      [104, 222],
    ],
  },
  halfCrimp: {
    drawShapes: drawHalfCrimp,
    markers: [
      [200, 108],
      [72, 42],
      [178, 174],
    ],
  },
};
