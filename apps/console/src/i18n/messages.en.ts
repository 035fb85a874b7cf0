import builtIn from 'ra-language-english';
import { bundleMessages } from './bundle';

export default bundleMessages(
  builtIn,
  import.meta.glob('../**/strings.en.ts', { eager: true, import: 'default' }),
);
