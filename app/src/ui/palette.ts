const light = {
  band: '#0B4A2B',
  onBand: '#FFFFFF',
  onBandQuiet: '#C4E3CF',
  /** Mowing stripes, and controls that lie on the band. */
  bandStripe: 'rgba(255, 255, 255, 0.045)',
  bandControl: 'rgba(255, 255, 255, 0.16)',
  paper: '#F3F6F0',
  card: '#FFFFFF',
  /** Tracks, placeholders and quiet fills. */
  well: '#E4EBE1',
  ink: '#12211A',
  quiet: '#4C5E53',
  hairline: '#D3DDD2',
  /** The edge of a field or an empty slot: 3:1 on paper and card. */
  outline: '#718377',
  primary: '#0E6B3A',
  onPrimary: '#FFFFFF',
  primarySoft: '#D5EDDC',
  onPrimarySoft: '#0A4526',
  tile: '#0E6B3A',
  onTile: '#FFFFFF',
  /** The unprinted margin of a sticker, the line where it was cut, and the next one in a pile. */
  stickerEdge: '#FFFFFF',
  stickerCut: 'rgba(18, 33, 26, 0.22)',
  stickerBack: '#FFFFFF',
  sheen: 'rgba(255, 255, 255, 0.4)',
  gold: '#F2C037',
  onGold: '#2E2200',
  goldSoft: '#FCF0C8',
  /** Gold that reads as text on paper, card and `goldSoft`. */
  goldInk: '#755500',
  spare: '#B8440B',
  onSpare: '#FFFFFF',
  spareSoft: '#FDE6D6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorSoft: '#FBE4E1',
  inverse: '#1B2B22',
  onInverse: '#F3F6F0',
  inverseAction: '#8BE8B0',
  scrim: 'rgba(6, 14, 9, 0.6)',
  /** Fixed in both themes, for QR codes and for text over photos. */
  black: '#000000',
  white: '#FFFFFF',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  ...light,
  band: '#0C2A1A',
  onBand: '#E8F1EA',
  onBandQuiet: '#A9C9B4',
  bandStripe: 'rgba(255, 255, 255, 0.03)',
  bandControl: 'rgba(255, 255, 255, 0.12)',
  paper: '#0B130E',
  card: '#16221A',
  well: '#213026',
  ink: '#E8F1EA',
  quiet: '#A5B8AB',
  hairline: '#2A3B30',
  outline: '#72877A',
  primary: '#6FD99A',
  onPrimary: '#05301A',
  primarySoft: '#17402A',
  onPrimarySoft: '#BDF0D0',
  tile: '#1B7544',
  stickerEdge: '#C9D6CD',
  stickerCut: 'rgba(0, 0, 0, 0.5)',
  stickerBack: '#7F9286',
  goldSoft: '#392E0C',
  goldInk: '#F2C037',
  spare: '#FFA568',
  onSpare: '#3A1700',
  spareSoft: '#3E2311',
  error: '#FFB4AB',
  onError: '#5A0A05',
  errorSoft: '#421B18',
  inverse: '#E8F1EA',
  onInverse: '#12211A',
  inverseAction: '#0E6B3A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES: Record<Scheme, Colors> = { light, dark };
