export {common} from './common';
