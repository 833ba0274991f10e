import type { Sight } from '@guide/core/places';

export type SceneName = Sight['type'] | 'signpost' | 'event' | 'stadium' | 'cycling';

/** SVG paths in a 160 × 100 view. The subject fits the central square, for thumbnails. */
export const SCENES: Record<SceneName, { body?: string; openings?: string; lines?: string }> = {
  landmark: {
    body: 'M34 90V62l9-10 9 10v-8h18V38l3-3v-6l7-13 7 13v6l3 3v22l9-9 9 9v6h4l7-7 7 7v24Z',
    openings:
      'M76 43a4 4 0 1 0 8 0a4 4 0 1 0-8 0ZM75 88v-15a5 5 0 0 1 10 0v15ZM41 66h4v6h-4ZM56 60h4v6h-4ZM63 60h4v6h-4ZM97 64h4v6h-4ZM117 70h4v6h-4Z',
  },
  castle: {
    body: 'M46 90V39h4v5h4v-5h4v5h4v-5h4v21h6V36l7-15V10l11 4-9 3v4l7 15v24h6V39h4v5h4v-5h4v5h4v-5h4v51Z',
    openings:
      'M74 88v-14a6 6 0 0 1 12 0v14ZM54 61v-7a2 2 0 0 1 4 0v7ZM102 61v-7a2 2 0 0 1 4 0v7ZM78 50v-7a2 2 0 0 1 4 0v7Z',
  },
  museum: {
    body: 'M44 46 80 26l36 20v4h-4v28h4v4h4v8H40v-8h4v-4h4V50h-4Z',
    openings:
      'M55 53h8v24h-8ZM69 53h8v24h-8ZM83 53h8v24h-8ZM97 53h8v24h-8ZM77 40a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z',
  },
  theatre: {
    body: 'M44 90V36h-4v-6h24q16-14 32 0h24v6h-4v54Z',
    openings:
      'M80 42c-2 16-12 26-26 29l2 10h48l2-10c-14-3-24-13-26-29ZM77 31a3 3 0 1 0 6 0a3 3 0 1 0-6 0Z',
  },
  church: {
    body: 'M52 90V42l9-21v-4h-3v-2h3v-3h2v3h3v2h-3v4l9 21v12h30l10 12v24Z',
    openings:
      'M59 47a3 3 0 1 0 6 0a3 3 0 1 0-6 0ZM58 88v-14a4 4 0 0 1 8 0v14ZM79 79v-9a2 2 0 0 1 4 0v9ZM89 79v-9a2 2 0 0 1 4 0v9ZM99 79v-9a2 2 0 0 1 4 0v9Z',
  },
  bath: {
    body: 'M42 90V62h16v-6h4a18 18 0 0 1 16-18v-7h4v7a18 18 0 0 1 16 18h4v6h16v28Z',
    openings:
      'M48 80v-9a4 4 0 0 1 8 0v9ZM62 80v-9a4 4 0 0 1 8 0v9ZM76 80v-9a4 4 0 0 1 8 0v9ZM90 80v-9a4 4 0 0 1 8 0v9ZM104 80v-9a4 4 0 0 1 8 0v9ZM44 87q6-4 12 0t12 0 12 0 12 0 12 0 12 0v2q-6 4-12 0t-12 0-12 0-12 0-12 0-12 0Z',
  },
  viewpoint: {
    body: 'M26 92q29-20 44-21l4-33h-5v-7h3v-5h-4l12-9 12 9h-4v5h3v7h-5l4 33q15 1 44 21Z',
    openings: 'M75 26h10v5h-10ZM77 42h6l-3 7ZM80 53l6 15H74Z',
  },
  zoo: {
    body: 'M50 90V62q0-6 6-7l14-3 10-26-1-6 4 4 10 5-1 4-7-1-6 28v30h-3l-2-22H57l-3 22ZM108 90V60H94q0-12 16-12t16 12h-14v30Z',
    openings:
      'M56 61a2 2 0 1 0 4 0a2 2 0 1 0-4 0ZM64 59a2 2 0 1 0 4 0a2 2 0 1 0-4 0ZM71 62a2 2 0 1 0 4 0a2 2 0 1 0-4 0ZM76 47a1 1 0 1 0 2 0a1 1 0 1 0-2 0ZM79 39a1 1 0 1 0 2 0a1 1 0 1 0-2 0Z',
  },
  ruins: {
    body: 'M46 90V44l5-3v-7l7 2 4-6 6 9v9h8l3 5h9l3 8h7l2 13h5V57l4-3 4 5v31Z',
    openings: 'M54 56v-8a3 3 0 0 1 6 0v8ZM56 88V73a6 6 0 0 1 12 0v15ZM76 88V73a6 6 0 0 1 12 0v15Z',
  },
  monument: {
    body: 'M56 90v-9h7v-5h7V63h3l3-38 4-7 4 7 3 38h3v13h7v5h7v9ZM43 90v-7q-8-6 1-26 9 20 1 26v7ZM115 90v-7q-8-6 1-26 9 20 1 26v7Z',
    openings: 'M74 67h12v8H74ZM78 50a2 2 0 1 0 4 0a2 2 0 1 0-4 0Z',
  },
  house: {
    body: 'M48 90V62h-5l19-24h26v-7h6v7h8l15 24h-5v28Z',
    openings:
      'M53 67h6v9h-6ZM64 67h6v9h-6ZM59 52a3 3 0 1 0 6 0a3 3 0 1 0-6 0ZM78 86V70a4 4 0 0 1 8 0v16ZM89 78v-8a4 4 0 0 1 8 0v8ZM100 78v-8a4 4 0 0 1 8 0v8Z',
  },
  signpost: {
    body: 'M78 90V64H60l-7-7 7-7h18v-4H66V32h12v-6h4v6h20l7 7-7 7H82v4h12v14H82v26ZM36 90v-8h-8l10-26 10 26h-8v8ZM120 90v-9a10 10 0 1 1 4 0v9Z',
    openings: 'M71 38h27v2H71ZM63 56h26v2H63Z',
  },
  event: {
    body: 'M45 90l5-30h-6q26-10 35-28V18l13 5-11 4v5q9 18 35 28h-6l5 30Z',
    openings:
      'M80 63q-3 16-11 25h22q-8-9-11-25ZM78 39q-6 12-18 19h9q7-9 9-19ZM82 39q6 12 18 19h-9q-7-9-9-19Z',
  },
  stadium: {
    body: 'M44 90l-6-30 10-3V38h-6V28h14v10h-6v19q30-6 60 0V38h-6V28h14v10h-6v19l10 3-6 30Z',
    openings:
      'M44 30h10v6H44ZM106 30h10v6h-10ZM48 62q32-8 64 0-32 9-64 0ZM56 82v-8h6v8ZM70 84v-8h6v8ZM84 84v-8h6v8ZM98 82v-8h6v8Z',
  },
  cycling: {
    lines:
      'M42 70a14 14 0 1 0 28 0a14 14 0 1 0-28 0ZM90 70a14 14 0 1 0 28 0a14 14 0 1 0-28 0ZM56 70l14-22h26L78 70ZM78 70 67 41m-5 0h11M104 70 93 38h8',
  },
};

export const LANDSCAPE = {
  hills: 'M0 66q22-18 46-4t52-2 62-6v46H0Z',
  ground: 'M0 88q80-7 160 0v12H0Z',
  cloud: 'M12 44a5 5 0 0 1 5-6 8 8 0 0 1 15-1 5 5 0 0 1 6 7Z',
};

/** The pictures keep their colours in both themes, as photos do. */
export const PALETTES = [
  { sky: '#7CC4F2', horizon: '#E2F4FF', hills: '#8FCBB0', body: '#1E5A66', light: '#FFF6D6' },
  { sky: '#FF9E7A', horizon: '#FFE6B8', hills: '#E88B78', body: '#6A2C4F', light: '#FFF1C9' },
  { sky: '#8C86E8', horizon: '#FFD3E0', hills: '#A58AD6', body: '#35296B', light: '#FFE9B8' },
  { sky: '#62CDBE', horizon: '#F0FAD7', hills: '#79BF8B', body: '#174F40', light: '#FFFBDD' },
  { sky: '#FFC95C', horizon: '#FFF3D1', hills: '#E5AA5E', body: '#713C22', light: '#FFFBEA' },
] as const;
