import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../functions/src/createFunctions';
import { runSweeps } from '../../functions/src/registry';
import { portsWith } from '../addresses';
import { createMovableClock } from '../clock/movableClock';
import { createDevDeps } from './devDeps';

const clock = createMovableClock();
const deps = createDevDeps(portsWith('web', process.env.FARLINE_WEB_PORT), clock);

export const { web } = createFunctions(deps);

export const advanceClock = onRequest(async (request, response) => {
  await clock.advance(Number(request.query.ms));
  await runSweeps(deps);

  response.end();
});
