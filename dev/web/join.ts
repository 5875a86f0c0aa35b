import { startJoinPage } from '../../web/join/startJoinPage';

startJoinPage(import('./mailboxes'));
