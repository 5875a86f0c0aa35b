import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { createApp } from '@/app/createApp';

import { firebaseConfig, portsWith } from '../addresses';
import { createDevServices } from '../devServices';
import { createBrowserDevice } from './browserDevice';

// Each tab is a phone of its own, so that two tabs can call each other.
const deviceName = sessionStorage.getItem('device') ?? `preview-${crypto.randomUUID().slice(0, 4)}`;
sessionStorage.setItem('device', deviceName);

const auth = initializeAuth(initializeApp(firebaseConfig), {
  persistence: browserSessionPersistence,
});

const { Root } = createApp({
  ...createBrowserDevice(),
  ...createDevServices(auth, portsWith('preview', location.port), deviceName),
});

createRoot(document.getElementById('app') ?? document.body).render(createElement(Root));
