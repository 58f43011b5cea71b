import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Hermes has only these members of Intl.
const {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales} = Intl;
Object.assign(globalThis, {
  Intl: {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales},
});
