export const darkColors = {
  background: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  border: '#1E3A8A',
  text: '#F1F5F9',
  secondaryText: '#94A3B8',
  accent: '#6366F1',
  button: '#4F46E5',
  buttonText: '#FFFFFF',
  accentText: '#818CF8',
  successText: '#10B981',
  warningText: '#FBBF24',
  dangerText: '#FB7185',
};

export type ThemeColors = typeof darkColors;

export const lightColors: ThemeColors = {
  ...darkColors,
  background: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#F1F5F9',
  border: '#DBEAFE',
  text: '#0F172A',
  secondaryText: '#64748B',
  accentText: '#4F46E5',
  successText: '#047857',
  warningText: '#B45309',
  dangerText: '#BE123C',
};

export const radii = {control: 12, card: 20, sheet: 24, pill: 28} as const;
export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;
export const sizes = {touchTarget: 48, field: 56, floatingButton: 56} as const;
