// SVG path data that the phone and the web pages both draw.

/** In a 24 by 24 box, inside a circle of radius 10. */
export const BALL = {
  panel: 'M12 7.2 L16.6 10.5 L14.8 15.9 H9.2 L7.4 10.5 Z',
  seams:
    'M12 7.2 V2 M16.6 10.5 L21.5 8.9 M14.8 15.9 L17.9 20.1 M9.2 15.9 L6.1 20.1 M7.4 10.5 L2.5 8.9',
};

/** The pitch behind the icon of an empty state. The icon sits on the centre circle. */
export const PITCH = {
  width: 168,
  height: 104,
  centerRadius: 27,
  lines:
    'M10 10 H158 V94 H10 Z M84 10 V94 M10 30 H34 V74 H10 M158 30 H134 V74 H158 M10 42 H19 V62 H10 M158 42 H149 V62 H158',
};
