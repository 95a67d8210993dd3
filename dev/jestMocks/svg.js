const ELEMENT_NAMES = [
  'Circle',
  'ClipPath',
  'Defs',
  'Ellipse',
  'G',
  'Line',
  'LinearGradient',
  'Path',
  'Polygon',
  'Polyline',
  'Rect',
  'Stop',
  'Svg',
  'Text',
];

module.exports = {
  __esModule: true,
  default: 'SvgSvg',
  ...Object.fromEntries(ELEMENT_NAMES.map((name) => [name, `Svg${name}`])),
};
