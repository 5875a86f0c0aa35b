import app from './app.json';
import call from './call.json';
import errors from './errors.json';
import room from './room.json';
import signIn from './signIn.json';

export const wording = { ...app, call, errors, room, signIn };
