export const colors = {
  page: '#0B0B0E',
  card: '#15161A',
  field: '#1C1E24',
  selected: '#252830',
  outline: '#2A2D35',
  strongOutline: '#4A4F5A',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  text: '#F5F5F7',
  supportingText: '#9AA0A6',
  captionText: '#8B919C',
  inverseText: '#0B0B0E',
  personalBest: '#64D2FF',
  warning: '#FFD60A',
  error: '#FF6961',
};

// The red is light enough for 4.5:1 contrast on its own tint.
export const effortColors = { easy: '#32D74B', moderate: '#FFA726', hard: '#FF5A50' };

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const radii = { panel: 12, field: 16, card: 20, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, field: 52, mainButton: 56, icon: 22, smallIcon: 16 };

export const fontFamilies = {
  sans: 'System',
  mono: 'IBMPlexMono_500Medium',
  monoBold: 'IBMPlexMono_600SemiBold',
};

/** Adds an alpha channel to a six-digit hex colour. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
