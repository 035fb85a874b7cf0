import builtIn from './react-admin.ar';
import { bundleMessages } from './bundle';

export default bundleMessages(
  builtIn,
  import.meta.glob('../**/strings.ar.ts', { eager: true, import: 'default' }),
);
