import type { Feature } from '../../context';

export const inviteRoutes: Feature = () => {};
