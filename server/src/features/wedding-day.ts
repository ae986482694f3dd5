import type { Feature } from '../context';

export const weddingDayFeatures: Feature = () => {};
