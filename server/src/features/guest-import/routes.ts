import type { Feature } from '../../context';

export const guestImportRoutes: Feature = () => {};
