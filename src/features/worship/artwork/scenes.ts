export interface Palette {
  /** From the top of the sky to the horizon. */
  sky: readonly [string, string];
  light: string;
  /** From the farthest layer to the nearest. */
  land: readonly [string, string, string];
}

const PALETTES = {
  dawn: {
    sky: ['#4338ca', '#fda4af'],
    light: '#fef3c7',
    land: ['#7c5cc4', '#4c3a9e', '#1e1b4b'],
  },
  morning: {
    sky: ['#0284c7', '#fde68a'],
    light: '#fffbeb',
    land: ['#4d9fa8', '#15697a', '#083344'],
  },
  meadow: {
    sky: ['#0f766e', '#d9f99d'],
    light: '#fefce8',
    land: ['#3fa372', '#047857', '#022c22'],
  },
  desert: {
    sky: ['#c2410c', '#fde68a'],
    light: '#fffbeb',
    land: ['#d9822b', '#9a3412', '#431407'],
  },
  sunset: {
    sky: ['#86198f', '#fb923c'],
    light: '#fef3c7',
    land: ['#be3a62', '#831843', '#3b0724'],
  },
  violet: {
    sky: ['#4c1d95', '#e9d5ff'],
    light: '#faf5ff',
    land: ['#9a6ee0', '#6d28d9', '#2e1065'],
  },
  mist: {
    sky: ['#1e40af', '#bae6fd'],
    light: '#f0f9ff',
    land: ['#5b94d6', '#2557a7', '#172554'],
  },
  night: {
    sky: ['#0f172a', '#4f46e5'],
    light: '#fef9c3',
    land: ['#3730a3', '#252065', '#0f0a1e'],
  },
} as const satisfies Record<string, Palette>;

const TERRAINS = ['peaks', 'hills', 'water'] as const;
const MOTIFS = [
  'sun',
  'rays',
  'halo',
  'moon',
  'star',
  'birds',
  'cross',
] as const;

export type Terrain = (typeof TERRAINS)[number];
export type Motif = (typeof MOTIFS)[number];

export interface Scene {
  palette: Palette;
  terrain: Terrain;
  motif: Motif;
  /** Varies the outline of the land and the position of the motif. */
  seed: number;
}

const SCENES_BY_TRACK_ID: Record<string, [Palette, Terrain, Motif]> = {
  'beginning-a-fast': [PALETTES.dawn, 'peaks', 'sun'],
  'morning-prayer': [PALETTES.morning, 'hills', 'rays'],
  'when-hunger-comes': [PALETTES.desert, 'hills', 'halo'],
  'prayer-of-confession': [PALETTES.violet, 'hills', 'cross'],
  'praying-for-others': [PALETTES.mist, 'peaks', 'birds'],
  'evening-prayer': [PALETTES.night, 'hills', 'moon'],
  'breaking-the-fast': [PALETTES.meadow, 'hills', 'sun'],
  'prayer-of-thanksgiving': [PALETTES.sunset, 'peaks', 'rays'],
  'be-thou-my-vision': [PALETTES.meadow, 'peaks', 'star'],
  'amazing-grace': [PALETTES.dawn, 'water', 'rays'],
  'i-need-thee-every-hour': [PALETTES.sunset, 'hills', 'birds'],
  'lord-who-throughout-these-forty-days': [PALETTES.desert, 'peaks', 'cross'],
  'come-thou-fount': [PALETTES.morning, 'water', 'halo'],
  'it-is-well-with-my-soul': [PALETTES.mist, 'water', 'sun'],
  'holy-holy-holy': [PALETTES.violet, 'peaks', 'halo'],
  'what-a-friend-we-have-in-jesus': [PALETTES.meadow, 'water', 'birds'],
  'nearer-my-god-to-thee': [PALETTES.night, 'peaks', 'star'],
  'rock-of-ages': [PALETTES.mist, 'peaks', 'cross'],
  'abide-with-me': [PALETTES.sunset, 'water', 'moon'],
};

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 1_000_003,
    7,
  );
}

/** A track that was added to the catalog after this release gets a scene derived from its id. */
export function getScene(trackId: string): Scene {
  const seed = hashText(trackId);
  const palettes = Object.values(PALETTES);
  const [palette, terrain, motif] = SCENES_BY_TRACK_ID[trackId] ?? [
    palettes[seed % palettes.length] ?? PALETTES.dawn,
    TERRAINS[seed % TERRAINS.length] ?? 'peaks',
    MOTIFS[seed % MOTIFS.length] ?? 'sun',
  ];
  return {palette, terrain, motif, seed};
}

/** Returns a pseudorandom number from 0 to 1 that depends only on the arguments. */
export function getNoise(seed: number, index: number): number {
  return Math.abs(Math.sin(seed + index * 12.9898) * 43_758.5453) % 1;
}
