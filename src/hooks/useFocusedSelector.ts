import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {useAppSelector} from 'data/hooks';
import type {RootState} from 'data/store';

/** Like `useAppSelector`, but keeps its last result while the screen is unfocused. */
export function useFocusedSelector<Result>(
  selector: (state: RootState) => Result,
): Result {
  const isFocused = useIsFocused();
  const cacheRef = useRef<{result: Result}>(null);
  return useAppSelector(state => {
    if (isFocused || cacheRef.current === null) {
      cacheRef.current = {result: selector(state)};
    }
    return cacheRef.current.result;
  });
}
