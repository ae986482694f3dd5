import type { Feature } from '../context';

export const momentsFeatures: Feature = () => {};
