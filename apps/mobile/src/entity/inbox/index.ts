export { addLocalAlert, inboxStore, markItemsRead } from './model/inboxStore';
export { useInbox, type InboxEntry } from './model/useInbox';
