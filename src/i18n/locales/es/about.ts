import type { Translation } from '../../types';
import type { about as source } from '../en/about';

export const about: Translation<typeof source> = {
  title: 'Acerca de Roadseal',
  version: 'Versión {{version}}',
  howItWorks: 'Cómo funciona',
  steps: {
    seal: {
      title: 'Sellado cada 30 segundos',
      description:
        'Cada clip recibe una huella digital encadenada a la anterior, así que cualquier edición o borrado se nota.',
    },
    confirm: {
      title: 'Confirmado por el servidor',
      description: 'El servidor firma la hora a la que recibió cada sello.',
    },
    protect: {
      title: 'Protegido ante un impacto',
      description: 'El bucle nunca borra los clips cercanos a un impacto, y se suben primero.',
    },
    share: {
      title: 'Cualquiera puede comprobarlo',
      description:
        'Una aseguradora o la policía pueden comprobar tus vídeos en un navegador, sin app ni cuenta.',
    },
  },
  licences: 'Licencias de terceros',
  licencesIntro: 'Roadseal se ha creado con este software. Toca un nombre para leer su licencia.',
};
