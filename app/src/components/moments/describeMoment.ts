import { t } from 'i18next';
import type { Media } from '@wedding/contract/schemas/media';

export const uploaderOf = ({ uploaderName }: Media): string => uploaderName ?? t('moments.hosts');

/** For screen readers: "Photo from Asha Sharma: The rangoli". */
export const describeMoment = (item: Media): string =>
  t(`moments.${item.kind}From`, { name: uploaderOf(item) }) + (item.caption && `: ${item.caption}`);
