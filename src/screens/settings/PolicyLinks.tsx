import { StyleSheet, View } from 'react-native';
import { layout } from '../../components/layout';
import { LinkButton } from '../../components/LinkButton';
import { POLICIES, POLICY_KEYS } from '../../content/policies';
import { useStackNavigation } from '../../navigation/routes';
import { space } from '../../theme/tokens';

export function PolicyLinks() {
  const navigation = useStackNavigation();
  return (
    <View style={[layout.wrap, styles.links]}>
      {POLICY_KEYS.map((policy) => (
        <LinkButton
          key={policy}
          ink="secondary"
          label={POLICIES[policy].title}
          onPress={() => navigation.navigate('Policy', { policy })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: space.xl },
});
