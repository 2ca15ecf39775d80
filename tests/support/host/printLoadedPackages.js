// Loads the production entry of the functions, and prints the names of the loaded packages as JSON.
import { Session } from 'node:inspector';

const PACKAGE_NAME = /.*\/node_modules\/((?:@[^/]+\/)?[^/]+)/;

// The debugger reports both CommonJS and ES modules.
const packageNames = new Set();
const session = new Session();
session.connect();
session.on('Debugger.scriptParsed', ({ params }) => packageNames.add(PACKAGE_NAME.exec(params.url)?.[1]));

await import('../../../functions/index.js');
session.post('Debugger.enable');
console.log(JSON.stringify([...packageNames].filter(Boolean)));
