import { formatDuration } from '@bowball/domain';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText, Card, Figure, IconButton } from '#shared/components';
import { selectProfile, selectUser } from '#shared/state';
import { layout } from '#shared/theme';

export function AccountCard() {
  const navigation = useNavigation();
  const { displayName, baseline2kSec } = useSelector(selectProfile);
  const email = useSelector(selectUser)?.email;

  return (
    <Card>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {displayName}
          </AppText>
          {email ? (
            <AppText variant="footnote" numberOfLines={1}>
              {email}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="edit" label="Edit profile" onPress={() => navigation.navigate('ProfileEdit')} />
      </View>
      <View style={layout.row}>
        <AppText variant="supporting" style={layout.fill}>
          Baseline 2k
        </AppText>
        {baseline2kSec ? (
          <Figure value={formatDuration(baseline2kSec)} />
        ) : (
          <AppText variant="supporting">Not set</AppText>
        )}
      </View>
    </Card>
  );
}
