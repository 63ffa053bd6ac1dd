import type {Prayer} from '../model/routine/prayers';

export type SkyPhase = 'morning' | 'day' | 'evening' | 'night';

export interface SkyColors {
  top: string;
  bottom: string;
  /** The sun or the moon, and its glow. */
  light: string;
}

export const SKY_PHASES: Record<Prayer, SkyPhase> = {
  fajr: 'morning',
  dhuhr: 'day',
  asr: 'day',
  maghrib: 'evening',
  isha: 'night',
};

/** At the glow's centre; it keeps white text above a contrast of 4.5. */
export const GLOW_OPACITY = 0.32;

export const SKY_COLORS: Record<
  'light' | 'dark',
  Record<SkyPhase, SkyColors>
> = {
  light: {
    morning: {top: '#0D4436', bottom: '#24793A', light: '#FFD98A'},
    day: {top: '#0B401F', bottom: '#2B8236', light: '#FFE28F'},
    evening: {top: '#17351C', bottom: '#4A6B1E', light: '#FFAE52'},
    night: {top: '#06211B', bottom: '#155438', light: '#F3D27F'},
  },
  dark: {
    morning: {top: '#07241F', bottom: '#174D2E', light: '#FFD98A'},
    day: {top: '#082915', bottom: '#1A5229', light: '#FFE28F'},
    evening: {top: '#101C0E', bottom: '#324516', light: '#FFAE52'},
    night: {top: '#04120F', bottom: '#0E3826', light: '#F3D27F'},
  },
};
