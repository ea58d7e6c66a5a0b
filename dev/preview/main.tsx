import { createRoot } from 'react-dom/client';

import App from '../../App';
import { NotificationBanner } from './NotificationBanner';
import { createBrowserServices } from './services';

const services = createBrowserServices();

createRoot(document.getElementById('root')!).render(
  <>
    <App services={services} />
    <NotificationBanner pushGateway={services.pushGateway} />
  </>,
);
