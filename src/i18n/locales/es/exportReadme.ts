export const exportReadme = {
  title: 'Grabación de dashcam de Roadseal',
  period: 'Grabada de {{start}} a {{end}} (UTC).',
  checkHeading: 'Cómo comprobarla',
  checkPage:
    'Abra {{verifierUrl}} y arrastre este archivo ZIP a la página. No necesita cuenta y los archivos no salen de su equipo. La página indica si la grabación ha cambiado desde que la confirmó el servidor de Roadseal y la reproduce con la hora, la posición y la velocidad.',
  checkChecksums:
    'Para comprobar rápidamente solo los vídeos, ejecute "sha256sum -c SHA256SUMS" en esta carpeta. Así no se comprueban las horas ni las confirmaciones del servidor.',
  contentsHeading: 'Contenido de esta carpeta',
  videos: 'los vídeos originales',
  manifest:
    'la hora, las posiciones GPS y los hashes de cada clip, y las confirmaciones firmadas del servidor',
  checksums: 'el hash SHA-256 de cada vídeo en el momento de sellarlo',
  route: 'la ruta, para programas de mapas',
  limitsHeading: 'Lo que la comprobación no demuestra',
  limits:
    'No demuestra que la cámara captara una escena real, que la posición GPS fuera cierta ni que esta exportación incluya todos los clips del trayecto. Confía en la clave y el reloj del operador del servidor.',
  forwarding:
    'Reenvíe este archivo ZIP sin modificarlo. Las aplicaciones de mensajería recodifican los vídeos que se envían sueltos, y entonces no superan la comprobación.',
};
