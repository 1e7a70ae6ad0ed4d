import type { Translation } from '../../types';
import type { exportScreen as source } from '../en/export';

export const exportScreen: Translation<typeof source> = {
  title: 'Exportar pruebas',
  scope: {
    label: 'Qué exportar',
    segment: 'Este clip',
    incident: '±2 minutos',
    trip: 'Trayecto',
  },
  routeNotice: 'Quien lo revise solo verá este tramo de tu ruta.',
  verdict: {
    pass: 'Quien lo revise verá: Intacto',
    warn: 'Quien lo revise verá una advertencia',
    fail: 'Quien lo revise verá que la comprobación falla',
    withoutVideo_one: '{{count}} clip no tiene vídeo',
    withoutVideo_other: '{{count}} clips no tienen vídeo',
    gpsWithheld: 'Algunas posiciones GPS ya no están disponibles',
    offline: 'Conéctate para que el servidor pueda confirmar estos clips.',
    details: 'Ver detalles',
  },
  link: {
    section: 'Enviar un enlace',
    body: 'La aseguradora o la policía pueden verlo y comprobarlo sin app ni cuenta.',
    expiry: 'El enlace caduca en',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    create: 'Crear enlace',
    uploadAndCreate: 'Subir {{size}} y crear enlace',
    waiting: 'Quédate en esta pantalla. El enlace se crea al terminar la subida.',
    notBackedUp_one: 'Antes se sube {{count}} clip, con datos móviles si no hay wifi.',
    notBackedUp_other: 'Antes se suben {{count}} clips, con datos móviles si no hay wifi.',
    removed_one: '{{count}} clip se quitó de tu copia y solo irá en el ZIP.',
    removed_other: '{{count}} clips se quitaron de tu copia y solo irán en el ZIP.',
    created: 'Enlace creado',
    createdBody:
      'Quien tenga el enlace podrá ver estos clips hasta el {{expiry}}. Puedes revocarlo cuando quieras.',
  },
  file: {
    section: 'Enviar un archivo',
    bundle: 'ZIP de pruebas',
    bundleBody: 'Vídeos originales, sellos, ruta e instrucciones',
    download: 'Antes descarga {{size}} de tu copia',
    video: 'Solo el vídeo',
    videoBody: 'El clip {{number}} sin sello, para portales que no admiten otra cosa',
  },
  phase: {
    verifying: 'Comprobando los sellos…',
    downloading: 'Descargando de tu copia…',
    packing: 'Preparando el archivo…',
  },
  failed: 'No se exportó nada',
  originalsSafe: 'Tus clips siguen intactos.',
};
