import './expectedNotices';

export { device, pdf, phone, photo } from './device';
export { renderApp } from './renderApp';
export { SEED } from '../../services/standIn/seed';
export { startStandIn } from './standIn';
