import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code that lives outside any screen. */
export default createNavigationContainerRef();
