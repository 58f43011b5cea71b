export {account} from './account';
export {camera} from './camera';
export {common} from './common';
export {tables} from './tables';
export {shot} from './shot';
export {systems} from './systems';
