import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Deferred} from 'components/Deferred';

function PreloadedScene({children}: {children: ReactElement}): ReactElement {
  return <Deferred isUrgent={useIsFocused()}>{children}</Deferred>;
}

/** Makes a tab navigator mount its other tabs in the background, so that a tap only shows one. */
export const PRELOADING_NAVIGATOR_PROPS = {
  screenOptions: {headerShown: false, lazy: false},
  screenLayout: ({children}: {children: ReactElement}) => (
    <PreloadedScene>{children}</PreloadedScene>
  ),
};
