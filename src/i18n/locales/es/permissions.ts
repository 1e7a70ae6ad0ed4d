import type { Translation } from '../../types';
import type { permissions as source } from '../en/permissions';

export const permissions: Translation<typeof source> = {
  step: 'Paso {{current}} de {{total}}',
  skip: 'Ahora no',
  openSettings: 'Abrir ajustes',
  backupFound: {
    title: 'Encontramos tu copia',
    body: 'Puedes preparar la grabación después.',
    action: 'Ir a mis clips',
  },
  camera: {
    title: 'Graba la carretera',
    body: 'Tu trayecto se graba en clips de 30 segundos, sellados para que cualquier cambio se note. Nada se guarda hasta que empiezas.',
    note: 'Coloca el teléfono en horizontal para grabar más carretera.',
    allow: 'Permitir la cámara',
    denied: 'Roadseal no puede grabar sin la cámara. Permítela en los ajustes del teléfono.',
  },
  microphone: {
    title: 'Graba también el sonido',
    body: 'Un claxon, un frenazo o lo que se dijo después pueden importar tanto como la imagen.',
    note: 'Avisa a tus pasajeros. En algunos lugares la ley exige su consentimiento.',
    allow: 'Permitir el micrófono',
    denied:
      'Los clips no tendrán sonido hasta que permitas el micrófono en los ajustes del teléfono.',
  },
  location: {
    title: 'Demuestra dónde y a qué velocidad',
    body: 'Tu posición y tu velocidad se sellan con cada clip y se ven en un mapa al reproducirlo.',
    note: 'Elige «Permitir mientras se usa» y la ubicación precisa.',
    allow: 'Permitir la ubicación',
    denied:
      'Puedes grabar igualmente. Los clips mostrarán «sin GPS» hasta que permitas la ubicación en los ajustes del teléfono.',
    deniedOnce:
      'Puedes grabar sin posición ni velocidad. Para permitirla después, toca «Sin GPS» en Grabar.',
  },
  backgroundLocation: {
    title: 'Ubicación en segundo plano',
    body: 'Elige «Siempre» para que Roadseal lea tu posición cuando no esté en pantalla. Solo lo hace mientras grabas.',
    note: 'Es opcional. La grabación funciona sin este permiso.',
    allow: 'Permitir en segundo plano',
    denied: 'La grabación funciona igualmente. Puedes cambiarlo en los ajustes del teléfono.',
  },
  notifications: {
    title: 'Entérate si se detiene la grabación',
    body: 'Roadseal te avisa con un sonido si la grabación se detiene sin que lo pidas, y te dice por qué.',
    note: 'Las alertas son solo sobre tus grabaciones.',
    backgroundNote:
      'La notificación también tiene los botones Detener y Proteger mientras usas otras apps.',
    allow: 'Permitir notificaciones',
    denied:
      'No oirás ninguna alerta si se detiene la grabación. Puedes permitir las notificaciones en los ajustes del teléfono.',
  },
  battery: {
    title: 'Sigue grabando con otras apps',
    body: 'Algunos teléfonos cierran apps para ahorrar batería, incluso en pleno trayecto. Excluye Roadseal de la optimización de batería.',
    note: 'En los ajustes, abre Batería y elige Sin restricciones.',
  },
  dailyDriving: {
    title: '¿Cuánto conduces al día?',
    body: 'Roadseal graba en bucle: al llenarse su espacio, los clips nuevos sustituyen a los más antiguos. Los de un impacto se quedan.',
    option: 'Hasta {{duration}}',
    size: 'Ocupa hasta {{size}}',
    exceedsFreeSpace: 'Necesita {{size}}; hay {{free}} libres',
  },
  mobileData: {
    title: '¿Subir los clips protegidos con datos móviles?',
    body: 'Tras un impacto o al tocar Proteger, los clips quedan protegidos del bucle. Los demás esperan al wifi.',
    allow: 'Sí, de inmediato',
    allowDetail: 'Unos 70 MB por impacto',
    wait: 'No, esperar al wifi',
    waitDetail: 'Si el teléfono se rompe, se pierden',
  },
  changeLater: 'Puedes cambiarlo en Ajustes.',
  finish: 'Terminar',
};
