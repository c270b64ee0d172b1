export const tones = ['grey', 'blue', 'amber', 'green', 'purple', 'teal', 'red'] as const;

export type Tone = (typeof tones)[number];

export interface Palette {
  ink: string;
  muted: string;
  accent: string;
  onAccent: string;
  danger: string;
  line: string;
  /** Around inputs, where it must stand out from the ground. */
  border: string;
  buttonBorder: string;
  surface: string;
  canvas: string;
  selection: string;
  hover: string;
  scrim: string;
  tones: Record<Tone, { ground: string; ink: string }>;
}

export const light: Palette = {
  ink: '#17202b',
  muted: '#566172',
  accent: '#0f766e',
  onAccent: '#ffffff',
  danger: '#a8231b',
  line: '#e2e5ea',
  border: '#8a94a3',
  buttonBorder: '#ccd2da',
  surface: '#ffffff',
  canvas: '#f6f7f9',
  selection: '#e3f0ee',
  hover: '#17202b0a',
  scrim: '#17202b66',
  tones: {
    grey: { ground: '#eaedf1', ink: '#434d5c' },
    blue: { ground: '#e3edfd', ink: '#1c4ba0' },
    amber: { ground: '#fdf0d5', ink: '#7a4b00' },
    green: { ground: '#dff3e5', ink: '#17633a' },
    red: { ground: '#fde5e2', ink: '#a8231b' },
    purple: { ground: '#efe6fc', ink: '#5f32a8' },
    teal: { ground: '#e3f0ee', ink: '#0b5f58' },
  },
};

export const dark: Palette = {
  ink: '#e8ecf1',
  muted: '#a3adbb',
  accent: '#4fd1c0',
  onAccent: '#06231f',
  danger: '#ff9d94',
  line: '#2c3542',
  border: '#748092',
  buttonBorder: '#434e5e',
  surface: '#171d26',
  canvas: '#10151c',
  selection: '#15332f',
  hover: '#ffffff0f',
  scrim: '#000000a0',
  tones: {
    grey: { ground: '#2a323e', ink: '#c5cdd8' },
    blue: { ground: '#1b2f52', ink: '#a9c6fb' },
    amber: { ground: '#3b2e10', ink: '#f5c86b' },
    green: { ground: '#153623', ink: '#8fdcab' },
    red: { ground: '#451d1a', ink: '#ffaaa2' },
    purple: { ground: '#32234d', ink: '#cfb5f8' },
    teal: { ground: '#15332f', ink: '#7fe0d3' },
  },
};

/** A form file may name any colour for a status. */
export function toneOf(colour: string | undefined): Tone {
  return tones.find((tone) => tone === colour) ?? 'grey';
}
