import { defineMessages } from '../defineMessages';

export const inbox = defineMessages({
  es: {
    menu: 'Menú',
    kinds: { notification: 'Notificaciones', coupon: 'Cupones', release: 'Novedades' },
    new: 'Nuevo',
    unread: '{{label}}, {{unreadCount}} sin leer',
    code: 'Código',
    expires: 'Vale hasta el {{date}}',
    open: 'Ver',
  },
  en: {
    menu: 'Menu',
    kinds: { notification: 'Notifications', coupon: 'Coupons', release: 'Release notes' },
    new: 'New',
    unread: '{{label}}, {{unreadCount}} unread',
    code: 'Code',
    expires: 'Valid through {{date}}',
    open: 'View',
  },
});
