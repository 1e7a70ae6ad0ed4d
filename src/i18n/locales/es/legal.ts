import type { Translation } from '../../types';
import type { legal as source } from '../en/legal';

export const legal: Translation<typeof source> = {
  privacy: {
    title: 'Privacidad',
    summary:
      'Roadseal guarda tus vídeos para que puedas demostrar lo ocurrido. No tiene publicidad ni analíticas, y tus datos no se venden.',
    sections: {
      phone: {
        title: 'Qué graba tu teléfono',
        body: 'Mientras grabas: vídeo, tu posición y velocidad cada segundo, y los impactos. El audio solo se graba si lo activas. Cuando no grabas, la pantalla Grabar muestra tu velocidad y el estado del GPS, pero no los guarda.',
      },
      server: {
        title: 'Qué guarda el servidor',
        body: 'Tu correo, tu idioma y un hash de tu contraseña o el identificador de tu cuenta de Google. De cada clip, su sello, con horas y huellas pero sin ubicación, y su copia de seguridad: vídeo, ruta e impactos. Las direcciones de red se usan para limitar los intentos de acceso y pueden figurar en los registros del servidor.',
      },
      access: {
        title: 'Quién puede ver tus vídeos',
        body: 'Tú y cualquiera que tenga un enlace o archivo que hayas compartido. Un enlace funciona hasta que caduca o lo revocas; un archivo descargado no se puede retirar. Las copias se cifran en tránsito, pero no de extremo a extremo, así que quien opera el servidor puede acceder a ellas.',
      },
      others: {
        title: 'Otras empresas',
        body: 'Si inicias sesión con Google, Google sabrá que usas Roadseal. Cuando la reproducción muestra un mapa de calles, lo proporciona Mapbox, que sabrá qué zona consultas. Los códigos para restablecer la contraseña pasan por un proveedor de correo.',
      },
      deletion: {
        title: 'Cómo borrar tus datos',
        body: 'Al eliminar un clip se borran su vídeo y su ruta del teléfono y, si lo eliges, de tu copia de seguridad. Su sello se conserva para poder verificar los demás clips. Al eliminar tu cuenta se borra todo del servidor y de este teléfono. Roadseal no cobra pagos ni guarda registros de pago.',
      },
    },
  },
  terms: {
    title: 'Términos',
    summary:
      'Estos términos se aplican cuando usas la app Roadseal y su servicio de copia de seguridad.',
    sections: {
      safety: {
        title: 'Conduce con seguridad',
        body: 'Coloca el teléfono donde no te tape la vista y empieza a grabar antes de salir. No lo manipules al volante. Roadseal no llama a los servicios de emergencia.',
      },
      law: {
        title: 'Graba dentro de la ley',
        body: 'Las normas sobre cámaras de coche, grabación de audio y difusión de imágenes de otras personas varían según el lugar. Eres responsable de cumplir las que te correspondan.',
      },
      ownership: {
        title: 'Tus vídeos son tuyos',
        body: 'Conservas todos los derechos sobre tus grabaciones. Solo autorizas al servidor a guardarlas y a mostrarlas mediante los enlaces que crees. Mantén en privado tu contraseña y tus enlaces.',
      },
      proof: {
        title: 'Qué demuestra un sello',
        body: 'Un sello confirmado demuestra que un clip, su hora y su ruta no han cambiado desde que el servidor recibió ese sello. No demuestra de quién fue la culpa ni que la cámara y el GPS del teléfono fueran veraces, y ninguna aseguradora o tribunal está obligado a aceptarlo.',
      },
      limits: {
        title: 'Límites del servicio',
        body: 'El calor, la batería agotada, la falta de espacio o el sistema del teléfono pueden detener una grabación, y no se detectan todos los impactos. El bucle borra los clips antiguos sin proteger, y la copia necesita conexión y espacio libre. Roadseal se ofrece tal cual, en la medida en que la ley lo permita, así que exporta los vídeos importantes.',
      },
      ending: {
        title: 'Dejar de usar Roadseal',
        body: 'Puedes eliminar tu cuenta y todas sus grabaciones en Ajustes en cualquier momento.',
      },
    },
  },
};
