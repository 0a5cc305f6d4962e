import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { saveRetried } from '../../store/slices/settings';
import { Notice } from '../ui';

/** Sits under every screen from a failed write until one succeeds. */
export function SaveFailureBar() {
  const dispatch = useAppDispatch();
  const { bottom } = useSafeAreaInsets();
  if (!useAppSelector(state => state.storage.lastWriteFailed)) return null;
  return (
    <View style={{ padding: SPACE.sm, paddingBottom: SPACE.sm + bottom }}>
      <Notice action={{ label: 'Save again', onPress: () => dispatch(saveRetried()) }}>
        Your latest changes are not saved. Free some space on this phone before you close the app.
      </Notice>
    </View>
  );
}
