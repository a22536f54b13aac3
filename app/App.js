export { default } from './components/Root';
