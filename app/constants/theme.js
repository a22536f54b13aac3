// A tone is a tint, a border and a text colour. A test holds every pair at a contrast of 4.5:1.
export const LIGHT = {
  colors: {
    page: '#F5F4F6',
    card: '#FFFFFF',
    field: '#F0EEF2',
    border: '#E6E3E9',
    control: '#857E8C',
    text: '#17131A',
    secondary: '#5E5864',
    accent: '#7A1F63',
    accentTint: '#F9E9F4',
    onAccent: '#FFFFFF',
    button: '#17131A',
    onButton: '#FFFFFF',
    scrim: 'rgba(23, 19, 26, 0.35)',
  },
  tones: {
    neutral: { tint: '#F0EEF2', border: '#DDD9E1', text: '#544E5A' },
    accent: { tint: '#F9E9F4', border: '#EDC9E2', text: '#7A1F63' },
    success: { tint: '#E6F6EC', border: '#B9E2C8', text: '#14663A' },
    warning: { tint: '#FEF3DC', border: '#F1D89F', text: '#7D4E00' },
    danger: { tint: '#FDECEB', border: '#F5C4C0', text: '#B0231A' },
    info: { tint: '#E8F1FD', border: '#C0D7F6', text: '#17539F' },
  },
  shadows: {
    card: { boxShadow: '0 4px 12px rgba(23, 19, 26, 0.04)' },
    floating: { boxShadow: '0 12px 32px rgba(23, 19, 26, 0.16)' },
  },
};

export const DARK = {
  colors: {
    page: '#0D0B0E',
    card: '#1C191E',
    field: '#29252C',
    border: '#332E37',
    control: '#857E8C',
    text: '#F6F4F7',
    secondary: '#B5AEBB',
    accent: '#F2A3DC',
    accentTint: '#37152E',
    onAccent: '#2B0A22',
    button: '#F6F4F7',
    onButton: '#0D0B0E',
    scrim: 'rgba(0, 0, 0, 0.6)',
  },
  tones: {
    neutral: { tint: '#29252C', border: '#403A45', text: '#C5BFCA' },
    accent: { tint: '#37152E', border: '#5E2950', text: '#F2A3DC' },
    success: { tint: '#122B1D', border: '#215036', text: '#79D9A0' },
    warning: { tint: '#32250C', border: '#5B4416', text: '#F3C569' },
    danger: { tint: '#381716', border: '#652A27', text: '#FF9F96' },
    info: { tint: '#13253D', border: '#24446E', text: '#92BEF9' },
  },
  shadows: { card: null, floating: { boxShadow: '0 12px 32px rgba(0, 0, 0, 0.6)' } },
};
