import builtIn from './react-admin.ur';
import { bundleMessages } from './bundle';

export default bundleMessages(
  builtIn,
  import.meta.glob('../**/strings.ur.ts', { eager: true, import: 'default' }),
);
