import Home from '../../screens/Home/Home';

export default {
  tab: {
    name: 'Home',
    path: '',
    title: 'Home',
    icon: 'home',
    component: Home,
    options: { headerShown: false },
  },
  adminHeader: { access: 'admin', load: () => import('../../components/Home/SetupChecklist') },
};
