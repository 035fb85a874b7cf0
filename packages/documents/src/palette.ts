/** The colours of LOOK.md, which the phone app and the console share. */
export const LIGHT = {
  ground: '#FFFFFF',
  glaze: '#EAF1FD',
  line: '#C9D6F0',
  ink: '#0D1A44',
  inkSoft: '#4A5781',
  cobalt: '#1238A8',
  onCobalt: '#FFFFFF',
  header: '#1238A8',
  onHeader: '#FFFFFF',
  turquoise: '#2CC5C9',
  good: '#00696E',
  goodGround: '#DDF6F5',
  owes: '#B3261E',
  owesGround: '#FDECEA',
  waiting: '#7A4B00',
  waitingGround: '#FFF1CF',
};

export type Palette = typeof LIGHT;

export const DARK: Palette = {
  ground: '#0A1230',
  glaze: '#16224D',
  line: '#2D3C73',
  ink: '#F1F5FF',
  inkSoft: '#AEBBE3',
  cobalt: '#9DB8FF',
  onCobalt: '#0A1230',
  header: '#12286F',
  onHeader: '#FFFFFF',
  turquoise: '#2CC5C9',
  good: '#6FE3E0',
  goodGround: '#0B3A44',
  owes: '#FFB4AB',
  owesGround: '#4D1714',
  waiting: '#FFD58A',
  waitingGround: '#43300A',
};
