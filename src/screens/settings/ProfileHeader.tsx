import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientHeader } from '../../components/GradientHeader';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { MAX_BAR_TEXT_SCALE, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isProfileComplete, mediatorName } from '../../domain/profile';
import { upperTr } from '../../domain/turkishText';
import { useStackNavigation } from '../../navigation/routes';
import { useProfile } from '../../stores/profile';
import { radii, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(' ');
  return upperTr(first.charAt(0) + (others.at(-1) ?? '').charAt(0));
}

export function ProfileHeader() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const loaded = useProfile();
  const profile = loaded.status === 'ready' && isProfileComplete(loaded.data) ? loaded.data : null;

  function words() {
    if (loaded.status === 'failed') return [t('profile.title'), t('common.couldNotOpen')];
    if (!profile) return [t('settings.profile.empty'), t('settings.profile.emptyHint')];
    return [
      t('settings.profile.name', { name: mediatorName(profile) }),
      t('settings.profile.registryNo', { registryNo: profile.registryNo }),
    ];
  }
  const [title, subtitle] = words();

  return (
    <GradientHeader title={t('common.tabs.Settings')}>
      <Touchable
        accessibilityHint={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
        style={[layout.row, styles.profile, loaded.status === 'loading' && styles.unseen]}
      >
        <View
          aria-hidden
          style={[layout.centred, styles.avatar, { backgroundColor: useTheme().onBrandVeil }]}
        >
          {profile ? (
            <Text variant="heading" ink="onBrand" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
              {initialsOf(profile.name)}
            </Text>
          ) : (
            <Icon name="person" ink="onBrand" size={22} />
          )}
        </View>
        <View style={layout.fill}>
          <Text variant="strong" ink="onBrand">
            {title}
          </Text>
          <Text variant="caption" ink="onBrandSecondary">
            {subtitle}
          </Text>
        </View>
        <Icon name="create-outline" ink="onBrand" size={22} />
      </Touchable>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  profile: { gap: space.md, marginTop: space.xs },
  unseen: { opacity: 0 },
  avatar: { width: 52, height: 52, borderRadius: radii.pill },
});
