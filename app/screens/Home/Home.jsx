import ResetNotice from '../../components/Account/ResetNotice';
import HomeApprovals from '../../components/Approvals/HomeApprovals';
import { Columns, QueryView, Screen, Stack } from '../../components/common';
import Greeting from '../../components/Home/Greeting';
import HomeSkeleton from '../../components/Home/HomeSkeleton';
import SetupPrompt from '../../components/Home/SetupPrompt';
import Shortcuts from '../../components/Home/Shortcuts';
import { useHomeQuery } from '../../services/api/home';

export default function Home() {
  const query = useHomeQuery();
  return (
    <Screen gap="lg" onRefresh={query.refetch}>
      <Greeting />
      <ResetNotice />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(home) => (
          <>
            <SetupPrompt setup={home.setup} />
            <Columns weights={[3, 2]}>
              <Stack gap="xxl">
                <Shortcuts />
              </Stack>
              <Stack gap="xxl">
                <HomeApprovals home={home} />
              </Stack>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
