export const page = {
  none: 'No hay',
  header: {
    pageTitle: 'Roadseal: verificar grabaciones',
    reportTitle: 'Informe de verificación de la grabación',
    privacy: 'Se verifica en este navegador. No se sube nada.',
    language: 'Idioma',
    toggleTheme: 'Cambiar entre tema claro y oscuro',
  },
  start: {
    headline: '¿Se ha alterado esta grabación?',
    headlineAccent: 'Compruébelo en segundos.',
    lead: 'Verifique los clips de la dashcam Roadseal. No necesita aplicación ni cuenta.',
    dropTitle: 'Suelte aquí el ZIP del conductor',
    dropHint: 'O su carpeta, o manifest.json junto con los vídeos.',
    choose: 'Elegir archivos',
    checks: {
      files: {
        title: 'Cada byte',
        body: 'Cada vídeo y su traza GPS se comparan con el sello creado al conducir.',
      },
      chain: {
        title: 'El orden',
        body: 'Los clips van encadenados: se nota si uno se quita, se añade o se mueve.',
      },
      receipts: {
        title: 'La hora',
        body: 'El servidor firmó cada sello al recibirlo, lo que indica desde cuándo existe.',
      },
    },
    limits:
      'La verificación revela los cambios posteriores al sellado; no puede demostrar que la escena o el GPS fueran auténticos.',
  },
  progress: {
    title: 'Verificando la grabación',
    body: 'Se está comparando cada clip con su sello.',
    opening: 'Abriendo…',
    count: 'Clips verificados: {{completed}} de {{total}}',
    cancel: 'Cancelar',
  },
  unreadable: {
    title: 'No se ha podido leer',
    note: 'No se ha verificado nada, así que esto no dice nada sobre la grabación.',
    causes: {
      invalid_json:
        'El manifiesto está incompleto o dañado. Pida de nuevo el ZIP al conductor, o un enlace.',
      invalid_field:
        'Falta un campo del manifiesto o su formato es incorrecto. Pida de nuevo el ZIP al conductor, o un enlace.',
      unsupported_format: 'Esta página no reconoce el formato o la versión del manifiesto.',
      no_segments: 'El manifiesto no contiene clips. Pida al conductor que vuelva a exportar.',
      multiple_trips: 'El manifiesto mezcla varios trayectos. Pida una exportación por trayecto.',
      too_many_segments: 'El manifiesto contiene más de 5000 clips. Pida un tramo más corto.',
      manifest_too_large: 'El manifiesto supera los 64 MiB. Pida un tramo más corto.',
      video_too_large: 'Un vídeo supera los 256 MiB, más que cualquier clip de Roadseal.',
      too_many_files: 'Hay más de 20 000 archivos. Elija solo la exportación.',
      manifest_not_found:
        'Falta manifest.json, y sin él no se puede verificar un vídeo. Elija un único ZIP completo, o el manifiesto junto con los vídeos.',
      multiple_manifests:
        'Estos archivos contienen varias exportaciones. Verifíquelas de una en una.',
      invalid_archive: 'El ZIP está incompleto o dañado. Vuelva a descargarlo o pida un enlace.',
      archive_too_large: 'Al descomprimirse, el ZIP ocupa mucho más que una exportación.',
      unreadable_file:
        'No se ha podido abrir un archivo. Si el ZIP tiene contraseña, descomprímalo antes.',
      invalid_keys: 'No se han podido leer las claves del servidor. Inténtelo más tarde.',
    },
  },
  access: {
    share_not_found: {
      title: 'Este enlace no existe',
      body: 'Compruebe que ha copiado la dirección completa o pida otro enlace al conductor.',
    },
    share_revoked: {
      title: 'Este enlace se ha revocado',
      body: 'El conductor ha dejado de compartir la grabación. Pida otro enlace. Si ya tiene un ZIP, aún puede verificarlo.',
    },
    share_expired: {
      title: 'Este enlace ha caducado',
      body: 'Pida otro enlace al conductor. Si ya tiene un ZIP, aún puede verificarlo.',
    },
    server_unavailable: {
      title: 'No se ha podido descargar la grabación',
      body: 'El servidor no ha respondido. Revise su conexión y vuelva a intentarlo.',
    },
    insecure_context: {
      title: 'Esta página necesita una conexión segura',
      body: 'Su navegador solo verifica archivos en direcciones que empiezan por https://.',
    },
  },
};
