import { EmptyState, Screen } from '../../components/common';

export default function NotFound({ navigation }) {
  return (
    <Screen width="form">
      <EmptyState
        icon="compass-outline"
        title="This page is not available"
        message="The link may be mistyped, or meant for someone with another role."
        action={{ title: 'Go to the start', onPress: navigation.popToTop }}
      />
    </Screen>
  );
}
