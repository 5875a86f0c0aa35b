import { initializeApp } from 'firebase/app';

import { pageAuth } from './pageAuth';
import { startAnswerPage } from './startAnswerPage';

startAnswerPage((options) => pageAuth(initializeApp(options)));
