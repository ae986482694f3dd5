import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';

export type ImportParams = {
  ImportGuests: undefined;
  ExportGuests: undefined;
};

export const importRoutes: RouteTable<ImportParams> = {
  ImportGuests: { for: 'host', path: 'import', screen: deferred(() => import('./ImportGuestsScreen')) },
  ExportGuests: { for: 'host', path: 'export', screen: deferred(() => import('./ExportGuestsScreen')) },
};
