import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen. It has no effect once the
 * user has left the screen, as they may during a slow request.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
