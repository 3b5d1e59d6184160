/** The colours of the app and of the customer's page. Each text colour keeps a contrast of 4.5 on its grounds. */
const light = {
  page: '#ffffff',
  raised: '#f8fafc',
  card: '#ffffff',
  text: '#1f2937',
  quiet: '#6b7280',
  quietTint: '#f8fafc',
  line: '#e5e7eb',
  action: '#2563eb',
  actionTint: '#eff6ff',
  ok: '#047857',
  okTint: '#ecfdf5',
  recommended: '#b45309',
  recommendedTint: '#fffbeb',
  urgent: '#b91c1c',
  urgentTint: '#fef2f2',
  onFill: '#ffffff',
  plate: '#fde047',
  onPlate: '#111827',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(15, 23, 42, 0.08)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#111827',
  raised: '#1f2937',
  card: '#1f2937',
  text: '#f9fafb',
  quiet: '#9ca3af',
  quietTint: '#273244',
  line: '#374151',
  action: '#60a5fa',
  actionTint: '#1e3a5f',
  ok: '#34d399',
  okTint: '#0f2f28',
  recommended: '#fbbf24',
  recommendedTint: '#33270f',
  urgent: '#f87171',
  urgentTint: '#3a1a1e',
  onFill: '#111827',
  plate: '#fde047',
  onPlate: '#111827',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export const palettes = { light, dark };

export const cssVariables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');

/** A colour with a meaning. Each has a `…Tint` to stand on. */
export const TONES = ['action', 'ok', 'recommended', 'urgent', 'quiet'] as const;
export type Tone = (typeof TONES)[number];

/** The bands of a measurement's gauge. They carry no text, so they are brighter, and the same in both modes. */
export const gaugeColours = { urgent: '#ef4444', recommended: '#f59e0b', ok: '#10b981' };
