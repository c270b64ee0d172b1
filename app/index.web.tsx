import '@expo/metro-runtime';
import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Toaster } from 'burnt/web';
import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { browserServices } from './src/platform/browser';

const services = browserServices();

document.fonts.add(new FontFace('Inter', `url(${inter})`, { weight: '100 900', display: 'swap' }));

registerRootComponent(() => (
  <>
    <App services={services} />
    <Toaster position="bottom-center" theme="system" mobileOffset={{ bottom: 88 }} />
  </>
));
