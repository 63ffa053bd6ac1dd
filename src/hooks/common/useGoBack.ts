import {useNavigation} from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen. Unlike `goBack`, it does
 * nothing once that screen has closed, so a second call keeps the one below.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
