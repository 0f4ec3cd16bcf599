import type { CommonPhrases } from '../../en/interface/common';

export const common: CommonPhrases = {
  appName: 'El tiempo',
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  retry: 'Reintentar',
  undo: 'Deshacer',
  loading: 'Cargando',
  openSettings: 'Abrir ajustes',
  cannotShow: 'No se pudo mostrar',
  failures: {
    offline: 'Sin conexión. Comprueba tu red.',
    timeout: 'El servicio tardó demasiado en responder.',
    unavailable: 'El servicio no está disponible ahora mismo.',
    busy: 'El servicio está ocupado. Inténtalo en un momento.',
    refused: 'No funcionó. Inténtalo de nuevo.',
  },
};
