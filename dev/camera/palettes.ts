import type { TimeOfDay } from '../phone/controls';

export interface Palette {
  /** From the zenith to the horizon. */
  sky: readonly string[];
  sun: { color: string; glow: string; altitude: number; radius: number };
  cloud: string;
  starCount: number;
  hills: string;
  skyline: string;
  /** Each pair runs from the horizon to the camera. */
  ground: readonly [string, string];
  asphalt: readonly [string, string];
  pavement: string;
  marking: string;
  metal: string;
  facades: readonly string[];
  window: string;
  litWindowShare: number;
  foliage: readonly [string, string];
  carPaints: readonly string[];
  /** How strongly lamps glow, from 0 (daylight) to 1. */
  lampStrength: number;
}

export const LIT_WINDOW_COLOR = '#ffd98f';

export const PALETTES: Record<TimeOfDay, Palette> = {
  day: {
    sky: ['#2563c9', '#4a90e2', '#93c5f2', '#e0eefa'],
    sun: { color: '#fffdf2', glow: '#fffbe0', altitude: 0.62, radius: 0.02 },
    cloud: '#ffffffd0',
    starCount: 0,
    hills: '#a3bfdc',
    skyline: '#8aa5c6',
    ground: ['#8fa98a', '#4c7a42'],
    asphalt: ['#939ba8', '#3f434d'],
    pavement: '#a5a8ad',
    marking: '#f5f5ef',
    metal: '#6f7885',
    facades: ['#d9d2c5', '#b4bfcc', '#c29a80', '#e6e8eb'],
    window: '#55718f',
    litWindowShare: 0,
    foliage: ['#2f6435', '#4c8a45'],
    carPaints: ['#e4e7ec', '#b3262e', '#2d4b85', '#8a929e'],
    lampStrength: 0,
  },
  dusk: {
    sky: ['#141a45', '#4b3f88', '#a8649a', '#ffab6b'],
    sun: { color: '#fff0c4', glow: '#ffb265', altitude: 0.17, radius: 0.024 },
    cloud: '#ffb9a659',
    starCount: 25,
    hills: '#8a5a8c',
    skyline: '#463a6e',
    ground: ['#3a3050', '#141c22'],
    asphalt: ['#6b546c', '#22232d'],
    pavement: '#433f52',
    marking: '#e3dccb',
    metal: '#1d1b30',
    facades: ['#39365f', '#443a63', '#2f3358', '#4c4069'],
    window: '#23233f',
    litWindowShare: 0.3,
    foliage: ['#16242d', '#25393b'],
    carPaints: ['#c3c6d6', '#8f2738', '#3a4672', '#7d8298'],
    lampStrength: 0.65,
  },
  night: {
    sky: ['#03050f', '#080d26', '#141b47', '#34346b'],
    sun: { color: '#eef1ff', glow: '#5c68b0', altitude: 0.55, radius: 0.013 },
    cloud: '#5d669c26',
    starCount: 160,
    hills: '#1b1f48',
    skyline: '#10132f',
    ground: ['#12152b', '#070b0f'],
    asphalt: ['#1b1c30', '#2a2b33'],
    pavement: '#1f2030',
    marking: '#cfcdbd',
    metal: '#2b2e45',
    facades: ['#171a33', '#1c1c38', '#131830', '#20203c'],
    window: '#0c0e20',
    litWindowShare: 0.42,
    foliage: ['#091317', '#112122'],
    carPaints: ['#8b8fa3', '#5a1b28', '#242d4d', '#4b4f63'],
    lampStrength: 1,
  },
};
