import { Image } from 'react-native';
import logo from '../assets/logo.png';

export default function Logo({ size }) {
  return <Image aria-hidden alt="" source={logo} style={{ width: size, height: size }} />;
}
