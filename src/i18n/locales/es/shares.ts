import type { Translation } from '../../types';
import type { shares as source } from '../en/shares';

export const shares: Translation<typeof source> = {
  title: 'Enlaces compartidos',
  message:
    'Grabación de dashcam del {{date}}, de {{start}} a {{end}} (UTC{{offset}}). Abre el enlace para verla y comprobar que no se ha alterado; no hace falta app ni cuenta. El enlace caduca el {{expiry}}.\n{{url}}',
  send: 'Enviar enlace',
  status: {
    active: 'Activo',
    expired: 'Caducado',
    revoked: 'Revocado',
  },
  expires: 'Caduca el {{date}}',
  created: 'Creado el {{date}}',
  revoke: {
    action: 'Revocar',
    title: '¿Revocar este enlace?',
    body: 'Dejará de funcionar al instante. Quien ya haya descargado los archivos los conserva.',
    confirm: 'Revocar enlace',
  },
  empty: {
    title: 'No hay enlaces compartidos',
    body: 'Abre un clip y toca Exportar para dar un enlace a tu aseguradora.',
  },
  failed: 'No se pudieron cargar tus enlaces',
};
