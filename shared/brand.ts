/** The colours that the phone and the wall share. */
export const BRAND_COLORS = {
  page: '#121212',
  card: '#1E1E1E',
  raised: '#2A2A2C',
  border: '#2C2C2E',
  text: '#ECEDEE',
  secondary: '#9BA1A6',
  accent: '#F2A93B',
  onAccent: '#1F1403',
  danger: '#FF7A73',
  success: '#5BCB7D',
} as const;

/** The arch mark, in a 100 by 100 view box. */
export const ARCH_PATH =
  'M14 89V44a36 36 0 0 1 72 0v45a3 3 0 0 1-3 3H71a3 3 0 0 1-3-3V44a18 18 0 0 0-36 0v45a3 3 0 0 1-3 3H17a3 3 0 0 1-3-3Z';
