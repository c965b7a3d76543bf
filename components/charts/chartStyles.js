/** Returns the SVG props of each layer of a chart, which its canvas and its legend share. */
export function getLayerStyles(palette, color) {
  const stroke = palette[color];
  return {
    grid: { stroke: palette.border },
    period: { fill: palette.controlBorder, fillOpacity: 0.26 },
    fill: { fill: stroke, fillOpacity: 0.14 },
    threshold: { stroke: palette.textSecondary, strokeWidth: 1.5, strokeDasharray: '5 4' },
    line: { fill: 'none', stroke, strokeWidth: 2.25, strokeLinejoin: 'round' },
    marker: { fill: palette.surface, stroke, strokeWidth: 2 },
    cursor: { stroke: palette.controlBorder, strokeDasharray: '2 3' },
    selectedMarker: { fill: palette.action, stroke, strokeWidth: 2, r: 7 },
  };
}
