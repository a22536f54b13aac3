import { InstallOffer } from '../../components/Account/Installing';
import LockNotice from '../../components/Account/LockNotice';
import ResetNotice from '../../components/Account/ResetNotice';
import HomeApprovals from '../../components/Approvals/HomeApprovals';
import HomeWaiting from '../../components/Approvals/HomeWaiting';
import HomeClock from '../../components/Attendance/HomeClock';
import { Columns, QueryView, Screen, Stack } from '../../components/common';
import Greeting from '../../components/Home/Greeting';
import HomeSkeleton from '../../components/Home/HomeSkeleton';
import SetupPrompt from '../../components/Home/SetupPrompt';
import Shortcuts from '../../components/Home/Shortcuts';
import HomeBalances from '../../components/Leave/HomeBalances';
import HomeDocuments from '../../components/Pay/HomeDocuments';
import HomeExpiries from '../../components/Profile/HomeExpiries';
import { SPACING } from '../../constants';
import useLayout from '../../hooks/useLayout';
import { useHomeQuery } from '../../services/api/home';

export default function Home() {
  const query = useHomeQuery();
  const { isWide } = useLayout();
  return (
    <Screen gap="lg" onRefresh={query.refetch}>
      <Greeting unreadNotices={query.data?.unreadNotices} />
      <ResetNotice />
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(home) => (
          <>
            <SetupPrompt setup={home.setup} />
            <Columns weights={[3, 2]}>
              <Stack gap="lg">
                <HomeClock home={home} />
                <InstallOffer />
                {!isWide && <HomeWaiting home={home} />}
                {!isWide && <Shortcuts />}
                <Stack style={{ paddingTop: SPACING.sm }}>
                  <HomeBalances home={home} />
                </Stack>
              </Stack>
              <Stack gap="xxl">
                {isWide && <Shortcuts />}
                {isWide && <HomeWaiting home={home} />}
                <LockNotice lockedOut={home.lockedOut} />
                <HomeExpiries home={home} />
                <HomeDocuments home={home} />
                <HomeApprovals home={home} />
              </Stack>
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
