export const Svg = 'svg';
export const Circle = 'circle';
