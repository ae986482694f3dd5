import type { Feature } from '../../context';

export const webRoutes: Feature = () => {};
