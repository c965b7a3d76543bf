// The climber that the set-up drawings share. `paints` is described in SetupIllustration.

import { Ellipse, G, Path, Rect } from 'react-native-svg';

const SIDE_LEG_PATHS = {
  hanging:
    'M96 139C90 148 93 158 98 165L106 181C99 188 94 198 90 207L99 212C106 203 117 194 122 184C124 170 122 152 119 139M91 208l-5 7 18 13c3-4-4-9-6-16',
  standing:
    'M96 139C90 148 93 158 98 166L107 186C102 196 100 208 100 219H110C114 208 121 197 123 186C124 170 122 152 119 139M101 219l-2 9h26c0-5-10-5-16-9',
};

/** Draws `shapes` and their reflection in the line x = 0. */
export function drawMirrored(shapes) {
  return (
    <G>
      {shapes}
      <G transform="scale(-1 1)">{shapes}</G>
    </G>
  );
}

/** The climber from the side, on a board under a beam. `pose` is 'hanging' or 'standing'. */
export function drawClimberFromSide(paints, pose) {
  return (
    <G>
      <Rect x={150} y={8} width={132} height={40} rx={4} {...paints.shaded} />
      <Path d="M170 20h44M228 20h34M186 35h58" {...paints.faint} />
      <Path d="M150 12h-9a4 4 0 0 0-4 4v6h6v6h-7v10a5 5 0 0 0 5 5h9" />
      <Path d="M97 77l-1 6M107 77l1 5" />
      <Path d="M88 64a12 13 0 0 1 24-2l3 5-3 1c0 7-3 10-9 10c-9 0-15-6-15-14z" {...paints.opaque} />
      <Path d="M108 54c-3 5-8 6-11 6c0 5-2 9-7 11C84 58 96 45 108 54z" {...paints.solid} />
      <Path
        d="M96 83C88 92 90 108 95 120L96 139H119C118 122 123 108 120 98C118 91 113 85 108 82z"
        {...paints.shaded}
      />
      <Path
        d="M100 90C106 81 116 74 121 66L125 42C123 37 124 30 126 24a3 3 0 0 1 3-2h11a3 3 0 0 1 0 6h-8C133 33 133 38 132 42C134 52 134 61 131 70C127 80 118 91 111 98C105 103 96 98 100 90z"
        {...paints.opaque}
      />
      <Path d={SIDE_LEG_PATHS[pose]} />
    </G>
  );
}

/** The climber from the front, hanging from a board that is centred on x = 0. */
export function drawClimberFromFront(paints) {
  return (
    <G>
      <Rect x={-58} y={8} width={116} height={30} rx={9} {...paints.shaded} />
      <Path d="M-48 17h20M-14 17h28M28 17h20" {...paints.faint} />
      <Rect x={-48} y={24} width={96} height={7} rx={3.5} {...paints.faint} />
      {drawMirrored(
        <G>
          <Path
            d="M-22 97C-28 88-37 77-38 67C-39 58-34 50-31 41C-34 37-34 33-34 28a3 3 0 0 1 3-3h8a3 3 0 0 1 3 3C-20 33-20 37-23 41C-24 48-25 57-27 65C-24 71-19 78-14 81"
            {...paints.opaque}
          />
          <Path d="M-30.5 26v6M-27 25v7M-23.5 26v6" strokeWidth={1.2} />
          <Path d="M-5 74v5M-16 139C-22 152-28 166-30 180L-33 212H-24L-16 181 0 158M-32 212c-1 5-5 10-3 14c3 3 10-3 10-14" />
        </G>,
      )}
      <Ellipse cy={62} rx={11} ry={13} />
      <Path d="M-11 60C-6 60 1 58 4 54C6 57 8 59 11 60C9 45-9 45-11 60z" {...paints.solid} />
      <Path
        d="M-5 79L-14 81C-14 88-16 94-22 97C-21 109-16 120-16 133H16C16 120 21 109 22 97C16 94 14 88 14 81L5 79C4 87-4 87-5 79z"
        {...paints.shaded}
      />
    </G>
  );
}
