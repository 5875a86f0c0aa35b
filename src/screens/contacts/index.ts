export { ContactDetail } from './ContactDetail';
export { ContactFormScreen } from './ContactFormScreen';
export { ContactsScreen } from './ContactsScreen';
