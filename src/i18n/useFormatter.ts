import {createContext, useContext} from 'react';
import {createFormatter, type Formatter} from './formatter';

export const FormatterContext = createContext(
  createFormatter('en', 'diamonds'),
);

export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
