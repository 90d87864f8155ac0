export { BulletinPage } from './ui/BulletinPage';
