import type {tables as source} from '../en/tables';
import type {Translation} from '../types';

export const tables: Translation<typeof source> = {title: '내 당구대'};
