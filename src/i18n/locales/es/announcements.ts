import type { Translation } from '../../types';
import type { announcements as source } from '../en/announcements';

export const announcements: Translation<typeof source> = {
  title: 'Avisos',
  unread: 'Nuevo',
  emptyTitle: 'No hay avisos',
  emptyMessage: 'Aquí aparecerán las novedades de Roadseal.',
  errorTitle: 'No se pudieron cargar los avisos',
  cachedOffline: 'Sin conexión. Estos son los avisos guardados en el teléfono.',
  cachedError: 'No se pudieron buscar avisos nuevos. Estos son los guardados.',
};
