import { defineMessages } from '../defineMessages';

/** docs/privacy.md publishes the same text, and a test keeps the two equal. */
export const privacy = defineMessages({
  es: {
    title: 'Privacidad y fuentes',
    sections: [
      {
        title: 'Lo que se queda en tu teléfono',
        body: 'Tus perfiles de pago, tu lista de compras, tus tasas propias y tus ajustes nunca llegan a nuestro servidor. Salen del teléfono solo cuando tú los compartes o exportas. La cámara solo lee códigos de barras y no guarda imágenes.',
      },
      {
        title: 'Si inicias sesión',
        body: 'Guardamos tu correo hasta que elimines la cuenta en Ajustes. La sesión dura 90 días. Para frenar abusos guardamos durante una hora una huella de tu correo y de tu dirección IP. Si un operador te suspende, conservamos una huella de tu correo aunque elimines la cuenta.',
      },
      {
        title: 'Tu ubicación',
        body: 'Tu posición nos llega solo cuando votas o reportas un cierre. Borramos votos y reportes a las 24 horas. Los demás ven el nivel de la cola y el motivo del cierre, nunca quién fue ni dónde estaba. Al consultar estaciones o terminales, la app pide los de un municipio.',
      },
      {
        title: 'Terceros',
        body: 'No hay publicidad ni analítica. El mapa lo sirve Google en Android y Apple en iOS, y ellos ven la zona que miras. Si das tu ubicación, el sistema del teléfono les consulta en qué país estás. El código de acceso pasa por nuestro proveedor de correo.',
      },
      {
        title: 'Fuentes',
        body: 'Tasas oficiales: Banco Central de Venezuela. Tasas P2P: anuncios de Binance, OKX o Bybit; son una referencia, no una oferta. Estaciones: © colaboradores de OpenStreetMap (ODbL). Municipios: INE y OCHA (CC BY 3.0 IGO). Poblaciones: GeoNames (CC BY).',
      },
    ],
  },
  en: {
    title: 'Privacy and sources',
    sections: [
      {
        title: 'What stays on your phone',
        body: 'Your payment profiles, shopping list, custom rates and settings never reach our server. They leave the phone only when you share or export them. The camera only reads barcodes and keeps no images.',
      },
      {
        title: 'If you sign in',
        body: 'We keep your email until you delete the account in Settings. A session lasts 90 days. To limit abuse we keep a fingerprint of your email and IP address for one hour. If an operator suspends you, we keep a fingerprint of your email even if you delete the account.',
      },
      {
        title: 'Your location',
        body: 'Your position reaches us only when you vote or report a closure. We delete votes and reports after 24 hours. Others see the queue level and the closure reason, never who sent it or where they were. To show stations or plate digits, the app asks for those of a municipality.',
      },
      {
        title: 'Third parties',
        body: 'There is no advertising or analytics. Google serves the map on Android and Apple on iOS, and they see the area you look at. If you allow location, the phone’s system asks them which country you are in. The sign-in code passes through our mail provider.',
      },
      {
        title: 'Sources',
        body: 'Official rates: Banco Central de Venezuela. P2P rates: ads on Binance, OKX or Bybit; they are a reference, not an offer. Stations: © OpenStreetMap contributors (ODbL). Municipalities: INE and OCHA (CC BY 3.0 IGO). Towns: GeoNames (CC BY).',
      },
    ],
  },
});
