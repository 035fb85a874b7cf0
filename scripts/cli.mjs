// The command line in a checkout: installs and builds what is missing, then runs it.
import { build } from './build.mjs';
import { install } from './install.mjs';

const servesPages = ['demo', 'serve'].includes(process.argv[2]);
await install();
await build(servesPages ? undefined : ['server']);

// npm runs scripts in the package's root, but paths on the command line are the caller's.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../bin/field-order-booking.js');
