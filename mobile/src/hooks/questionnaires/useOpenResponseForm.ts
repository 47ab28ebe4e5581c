import { useNavigation } from '@react-navigation/native';

import { usePlatform } from '../../context/PlatformContext';

/** Returns a function that continues the draft with `responseId`, or starts a new response. */
export function useOpenResponseForm(questionnaireId: string): (responseId?: string) => void {
  const navigation = useNavigation();
  const { random } = usePlatform();

  return function openResponseForm(responseId = random.createUuid()) {
    navigation.navigate('ResponseForm', { questionnaireId, responseId });
  };
}
