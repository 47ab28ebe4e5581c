import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { PillButton } from '../../components/common/PillButton';
import { RoundDrawing } from '../../components/drawings/RoundDrawing';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAccount } from '../../context/AccountContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { onboardingCompleted } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/store';
import { spacing } from '../../styles/tokens';

const REASONS = [
  { name: 'nearby', icon: 'compass-outline', tone: 'brand' },
  { name: 'foreground', icon: 'phone-portrait-outline', tone: 'event' },
  { name: 'home', icon: 'shield-checkmark-outline', tone: 'place' },
] as const;

export function LocationPermissionScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { locationTracker } = useAccount();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();

  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    await locationTracker.requestPermission();
    dispatch(onboardingCompleted());
  });

  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <ScrollContent>
        <View style={styles.content}>
          <RoundDrawing icon="location-outline" />
          <AppText role="heading" variant="heading" align="center">
            {t('location.title')}
          </AppText>
          {REASONS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`location.${name}.title`)}
              subtitle={t(`location.${name}.message`)}
            />
          ))}
        </View>
      </ScrollContent>
      <Footer>
        <View style={styles.actions}>
          <PillButton
            label={t('common:actions.allowLocation')}
            isLoading={isRequesting}
            onPress={requestPermission}
          />
          <PillButton
            variant="text"
            label={t('common:actions.notNow')}
            onPress={() => dispatch(onboardingCompleted())}
          />
        </View>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  actions: { gap: spacing.xs },
});
