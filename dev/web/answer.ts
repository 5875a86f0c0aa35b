import { initializeApp } from 'firebase/app';

import { pageAuth } from '../../web/answer/pageAuth';
import { startAnswerPage } from '../../web/answer/startAnswerPage';
import { portsWith } from '../addresses';
import { connectEmulators } from '../connectEmulators';

startAnswerPage((options) =>
  connectEmulators(pageAuth(initializeApp(options)), portsWith('web', location.port))
);
