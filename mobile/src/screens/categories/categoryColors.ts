/** In the order of the colour wheel. */
export const CATEGORY_COLORS = [
  { name: 'red', color: '#EF5350' },
  { name: 'orange', color: '#FF8A3D' },
  { name: 'yellow', color: '#F5D547' },
  { name: 'lime', color: '#A8D84A' },
  { name: 'green', color: '#4CC474' },
  { name: 'teal', color: '#2EC4B6' },
  { name: 'sky', color: '#5AC8FA' },
  { name: 'blue', color: '#4A90F0' },
  { name: 'indigo', color: '#7C7CF5' },
  { name: 'purple', color: '#B77AF0' },
  { name: 'pink', color: '#F272B6' },
  { name: 'brown', color: '#B98B68' },
] as const;

export function findUnusedColor(categories: readonly { color: string }[]): string {
  const usedColors = new Set(categories.map(({ color }) => color.toUpperCase()));
  return (CATEGORY_COLORS.find(({ color }) => !usedColors.has(color)) ?? CATEGORY_COLORS[0]).color;
}
